import type { Airports } from '@airline/config/airports';
import type { AirlineConfig } from '@airline/config/load-config';
import { distanceKm, type Airport } from '@airline/domain/airport';
import type { Operator } from '@airline/domain/flight';
import { instantOf, localClock, MINUTE, utcTime } from '@airline/domain/time';
import type { Pattern } from './pattern.ts';

export const PARTNER: Operator = {
  code: 'ZZ',
  name: 'Meridian Connect',
  checkInUrl: 'https://meridian-connect.example/check-in',
};

/** High enough to leave the short numbers to flights made by hand. */
const FIRST_NUMBER = 6001;
const MAX_SPOKES = 250;
const LONG_HAUL_KM = 5000;
const FIRST_DATE = '2000-01-01';
const TURNAROUND_MINUTES = 45;

/** Departures from the hub and back to it, each on its own airport's clock. */
const WAVES = {
  domestic: {
    out: ['06:45', '09:30', '12:15', '15:30', '18:15', '21:30'],
    back: ['06:00', '08:45', '11:30', '14:45', '17:30', '20:45'],
  },
  regional: { out: ['09:10', '17:40'], back: ['07:05', '13:20', '19:15'] },
  night: { out: ['00:30'], back: ['23:10'] },
  longHaul: { out: ['13:35'], back: ['18:55'] },
};

type Leg = Pick<Pattern, 'origin' | 'destination' | 'departs' | 'blockMinutes' | 'aircraft' | 'operatedBy'>;

function later(clock: string, minutes: number): string {
  return localClock(utcTime(instantOf(`${FIRST_DATE}T${clock}:00Z`) + minutes * MINUTE));
}

function leg(from: Airport, to: Airport, departs: string, operatedBy: Operator | null = null): Leg {
  const km = distanceKm(from, to);
  return {
    origin: from.code,
    destination: to.code,
    departs,
    blockMinutes: 5 * Math.round((30 + km / 13.5) / 5),
    aircraft: operatedBy ? 'E195' : km > LONG_HAUL_KM ? 'B787' : 'A320',
    operatedBy,
  };
}

function oneStop(from: Airport, stop: Airport, to: Airport, departs: string): Leg[] {
  const first = leg(from, stop, departs);
  return [first, leg(stop, to, later(departs, first.blockMinutes + TURNAROUND_MINUTES))];
}

/** The legs of each flight number. */
function flightsFrom(hub: Airport, spokes: Airport[]): Leg[][] {
  const away = (airport: Airport): number => distanceKm(hub, airport);
  const farthestFirst = (airports: Airport[]): Airport[] => airports.toSorted((a, b) => away(b) - away(a));
  const shortHaul = spokes.filter((spoke) => away(spoke) <= LONG_HAUL_KM);
  const domestic = shortHaul.filter((spoke) => spoke.country === hub.country);
  const regional = shortHaul.filter((spoke) => spoke.country !== hub.country);

  const rotations = (to: Airport[], { out, back }: typeof WAVES.night, operator?: Operator): Leg[][] =>
    to.flatMap((spoke, index) => {
      // Routes leave a few minutes apart, as they would from one runway.
      const stagger = (index % 6) * 5;
      return [
        ...out.map((clock) => [leg(hub, spoke, later(clock, stagger), operator)]),
        ...back.map((clock) => [leg(spoke, hub, later(clock, stagger), operator)]),
      ];
    });

  const [end, stop] = farthestFirst(domestic);
  return [
    ...rotations(domestic, WAVES.domestic),
    ...rotations(regional, WAVES.regional),
    ...rotations(farthestFirst(shortHaul).slice(0, 2), WAVES.night),
    ...rotations(
      spokes.filter((spoke) => !shortHaul.includes(spoke)),
      WAVES.longHaul,
    ),
    ...rotations(
      regional.filter((_, index) => index % 5 === 3),
      { out: ['12:05'], back: ['15:45'] },
      PARTNER,
    ),
    ...(end && stop ? [oneStop(hub, stop, end, '10:20'), oneStop(end, stop, hub, '15:25')] : []),
  ];
}

/** The first configured airport in the home country. */
export function hubOf(config: AirlineConfig, airports: Airports): Airport | undefined {
  const network = Object.keys(config.airports).map((code) => airports.get(code));
  return network.find((airport) => airport.country === config.brand.homeCountry) ?? network[0];
}

/** A daily timetable between the hub and every other configured airport. */
export function builtInPatterns(config: AirlineConfig, airports: Airports): Pattern[] {
  const hub = hubOf(config, airports);
  if (!hub) return [];
  const spokes = Object.keys(config.airports)
    .filter((code) => code !== hub.code)
    .slice(0, MAX_SPOKES)
    .map((code) => airports.get(code));
  return flightsFrom(hub, spokes).flatMap((legs, index) =>
    legs.map((details) => ({
      ...details,
      flightNumber: `${config.brand.code}${FIRST_NUMBER + index}`,
      times: 'local',
      firstDate: FIRST_DATE,
      lastDate: '2999-12-31',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      everyWeeks: 1,
      arrives: null,
      terminal: null,
      arrivalTerminal: null,
      publishedAt: instantOf(FIRST_DATE),
    })),
  );
}
