import { departureDelayMinutes, type DisruptionCause, type Flight } from './flight.ts';
import { formatDate } from './format.ts';
import type { Language } from './language.ts';
import { instantOf, localClock, type AirportTime } from './time.ts';

export const ANNOUNCEMENT_KINDS = [
  'retimed',
  'estimate',
  'cancelled',
  'reinstated',
  'diverted',
  'departed',
  'landed',
  'cause',
] as const;

/** Something that the airline said of a flight, and that a claim may come to rest on. */
export interface Announcement {
  kind: (typeof ANNOUNCEMENT_KINDS)[number];
  /** The departure or arrival that it names. */
  time: AirportTime;
  cause: DisruptionCause;
}

export interface RecordedAnnouncement extends Announcement {
  sliceId: string;
  flightNumber: string;
  /** On the clock of the airport of departure. */
  announcedAt: AirportTime;
}

type News = Pick<Flight, 'flightStatus' | 'schedDep' | 'schedArr' | 'estDep' | 'estArr' | 'cause'>;

/** Gates and boarding calls bear on no right, so they are left out. So is a flight that keeps to its timetable. */
export function announcementsBetween(before: News, after: News): Announcement[] {
  const became = (status: News['flightStatus']): boolean =>
    after.flightStatus === status && before.flightStatus !== status;
  const departure = after.estDep ?? after.schedDep;
  const arrival = after.estArr ?? after.schedArr;
  const isCancelled = after.flightStatus === 'cancelled';
  const said: [Announcement['kind'], AirportTime, boolean][] = [
    ['reinstated', departure, before.flightStatus === 'cancelled' && !isCancelled],
    ['retimed', after.schedDep, instantOf(before.schedDep) !== instantOf(after.schedDep)],
    [
      'estimate',
      departure,
      !isCancelled && !became('departed') && departureDelayMinutes(before) !== departureDelayMinutes(after),
    ],
    ['cancelled', after.schedDep, became('cancelled')],
    ['departed', departure, became('departed') && departureDelayMinutes(after) > 0],
    ['diverted', arrival, became('diverted')],
    ['landed', arrival, became('landed') && instantOf(arrival) > instantOf(after.schedArr)],
    ['cause', departure, before.cause !== after.cause && after.cause !== 'unknown'],
  ];
  return said
    .filter(([, , happened]) => happened)
    .map(([kind, time]) => ({ kind, time, cause: after.cause }));
}

const WORDS: Record<
  Language,
  Record<Announcement['kind'], (time: string, cause: DisruptionCause) => string>
> = {
  en: {
    retimed: (time) => `Rescheduled to leave ${time}`,
    estimate: (time) => `Expected to leave ${time}`,
    cancelled: () => 'Cancelled',
    reinstated: (time) => `No longer cancelled, leaving ${time}`,
    diverted: () => 'Diverted to another airport',
    departed: (time) => `Left ${time}`,
    landed: (time) => `Landed ${time}`,
    cause: (_, cause) =>
      cause === 'extraordinary'
        ? 'Cause given: extraordinary circumstances'
        : 'Cause given: within the airline’s control',
  },
  nb: {
    retimed: (time) => `Ny rutetid: avgang ${time}`,
    estimate: (time) => `Ventet avgang ${time}`,
    cancelled: () => 'Innstilt',
    reinstated: (time) => `Ikke lenger innstilt, avgang ${time}`,
    diverted: () => 'Omdirigert til en annen flyplass',
    departed: (time) => `Tok av ${time}`,
    landed: (time) => `Landet ${time}`,
    cause: (_, cause) =>
      cause === 'extraordinary'
        ? 'Oppgitt årsak: ekstraordinære omstendigheter'
        : 'Oppgitt årsak: innenfor flyselskapets kontroll',
  },
};

export function describeAnnouncement({ kind, time, cause }: Announcement, language: Language): string {
  return WORDS[language][kind](`${formatDate(time, language, 'dayMonth')} ${localClock(time)}`, cause);
}
