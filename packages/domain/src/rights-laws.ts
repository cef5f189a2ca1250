import type { Airport } from './airport.ts';
import { REFUND_FROM_MINUTES } from './disruption.ts';
import { EU_OUTLYING_REGIONS, FREE_MOVEMENT_COUNTRIES } from './territories.ts';
import type { CalendarDate } from './time.ts';

export const LAW_NAMES = ['EU261', 'UK261'] as const;

export interface Band {
  upToKm: number;
  amountMinor: number;
  mealsFromMinutes: number;
  /** The airline may pay half to those who arrive less late than this. */
  halvedUnderMinutes: number;
}

/** A cancellation with this much notice costs the airline nothing if the new flight keeps within both limits. */
interface NoticeRule {
  fromDays: number;
  leavesAtMostMinutesEarlier: number;
  arrivesUnderMinutesLater: number;
}

export interface Law {
  name: (typeof LAW_NAMES)[number];
  /** The first day of travel that this edition governs. */
  from: CalendarDate;
  currency: string;
  territory: readonly string[];
  /** Flights into the territory are covered only on these countries' airlines. */
  inboundCarriers: readonly string[];
  bands: readonly [short: Band, medium: Band, long: Band];
  /** Whether a flight within the territory stays in the medium band, however long it is. */
  capsInternalFlights: boolean;
  compensationFromMinutes: number;
  refundFromMinutes: number;
  ampleNoticeDays: number;
  /** Longest notice first. */
  shortNotice: readonly NoticeRule[];
}

function bands(short: number, medium: number, long: number): Law['bands'] {
  return [
    { upToKm: 1500, amountMinor: short, mealsFromMinutes: 120, halvedUnderMinutes: 120 },
    { upToKm: 3500, amountMinor: medium, mealsFromMinutes: 180, halvedUnderMinutes: 180 },
    { upToKm: Infinity, amountMinor: long, mealsFromMinutes: 240, halvedUnderMinutes: 240 },
  ];
}

const SHARED_THRESHOLDS = {
  compensationFromMinutes: 180,
  refundFromMinutes: REFUND_FROM_MINUTES,
  ampleNoticeDays: 14,
  shortNotice: [
    { fromDays: 7, leavesAtMostMinutesEarlier: 120, arrivesUnderMinutesLater: 240 },
    { fromDays: -Infinity, leavesAtMostMinutesEarlier: 60, arrivesUnderMinutesLater: 120 },
  ],
};

/** Newest first. When a law changes, its new edition goes above the old one, which still governs earlier flights. */
const EDITIONS: readonly Law[] = [
  {
    ...SHARED_THRESHOLDS,
    name: 'UK261',
    from: '2021-01-01',
    currency: 'GBP',
    territory: ['GB'],
    inboundCarriers: ['GB', ...FREE_MOVEMENT_COUNTRIES],
    bands: bands(220_00, 350_00, 520_00),
    capsInternalFlights: false,
  },
  {
    ...SHARED_THRESHOLDS,
    name: 'EU261',
    from: '2005-02-17',
    currency: 'EUR',
    territory: [...FREE_MOVEMENT_COUNTRIES, ...EU_OUTLYING_REGIONS],
    inboundCarriers: FREE_MOVEMENT_COUNTRIES,
    bands: bands(250_00, 400_00, 600_00),
    capsInternalFlights: true,
  },
];

/** Both laws can cover one journey, but only one pays. That of the place of departure is the surer, since it binds every airline. */
export function lawFor(
  origin: Airport,
  destination: Airport,
  date: CalendarDate,
  carrierCountry: string | null,
): Law | null {
  const inForce = EDITIONS.filter((law) => law.from <= date);
  return (
    inForce.find((law) => law.territory.includes(origin.country)) ??
    inForce.find(
      (law) =>
        law.territory.includes(destination.country) && law.inboundCarriers.includes(carrierCountry ?? ''),
    ) ??
    null
  );
}

export function bandFor(law: Law, origin: Airport, destination: Airport, km: number): Band {
  const [short, medium, long] = law.bands;
  const internal = law.territory.includes(origin.country) && law.territory.includes(destination.country);
  if (km <= short.upToKm) return short;
  return km <= medium.upToKm || (internal && law.capsInternalFlights) ? medium : long;
}
