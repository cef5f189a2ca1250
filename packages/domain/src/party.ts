import { passengerTypeOn, type PartyMember, type PassengerType } from './ages.ts';
import type { AgePolicy, Policy } from './policy.ts';
import type { CalendarDate } from './time.ts';

export interface PartyCounts {
  adults: number;
  children: number;
  infants: number;
}

type PartyPolicy = Pick<Policy, 'ages' | 'maxAdults' | 'maxChildren'>;
type Member = Pick<PartyMember, 'id' | 'dateOfBirth' | 'lapOf'>;

export type CountsProblem = 'no_adult' | 'too_many_adults' | 'too_many_children' | 'too_many_infants';

export function countsProblem(counts: PartyCounts, policy: PartyPolicy): CountsProblem | null {
  if (counts.adults < 1) return 'no_adult';
  if (counts.adults > policy.maxAdults) return 'too_many_adults';
  if (counts.children > policy.maxChildren) return 'too_many_children';
  return counts.infants > counts.adults ? 'too_many_infants' : null;
}

function ofType<Person extends Pick<Member, 'dateOfBirth'>>(
  party: readonly Person[],
  type: PassengerType,
  date: CalendarDate,
  ages: AgePolicy,
): Person[] {
  return party.filter(({ dateOfBirth }) => passengerTypeOn(dateOfBirth, date, ages) === type);
}

export function countsOn(
  party: readonly Pick<Member, 'dateOfBirth'>[],
  date: CalendarDate,
  ages: AgePolicy,
): PartyCounts {
  const count = (type: PassengerType): number => ofType(party, type, date, ages).length;
  return { adults: count('adult'), children: count('child'), infants: count('infant') };
}

export interface PartyProblem {
  code: CountsProblem | 'born_after_departure' | 'infant_needs_lap' | 'lap_shared';
  /** Null where it is the party as a whole that is wrong. */
  passengerId: string | null;
}

/**
 * Why a party cannot fly on these dates, one for each flight. The earliest decides: people only get older,
 * so later flights have no fewer adults and no more laps.
 */
export function partyProblems(
  party: readonly Member[],
  flightDates: readonly CalendarDate[],
  policy: PartyPolicy,
): PartyProblem[] {
  const [date] = [...flightDates].sort();
  if (!date) return [];
  const problems: PartyProblem[] = party
    .filter(({ dateOfBirth }) => dateOfBirth > date)
    .map(({ id }) => ({ code: 'born_after_departure', passengerId: id }));
  const counts = countsProblem(countsOn(party, date, policy.ages), policy);
  if (counts) return [...problems, { code: counts, passengerId: null }];

  const adults = ofType(party, 'adult', date, policy.ages).map(({ id }) => id);
  const infants = ofType(party, 'infant', date, policy.ages);
  infants.forEach(({ id, lapOf }, index) => {
    if (lapOf === null || !adults.includes(lapOf))
      problems.push({ code: 'infant_needs_lap', passengerId: id });
    else if (infants.findIndex((infant) => infant.lapOf === lapOf) < index)
      problems.push({ code: 'lap_shared', passengerId: id });
  });
  return problems;
}

/** Keeps each lap that was chosen and is possible, and gives the other infants to the free adults in order. */
export function withLaps<Person extends Member>(
  party: readonly Person[],
  date: CalendarDate,
  ages: AgePolicy,
): Person[] {
  const free = new Set(ofType(party, 'adult', date, ages).map(({ id }) => id));
  const infants = ofType(party, 'infant', date, ages);
  const kept = new Set(infants.filter(({ lapOf }) => lapOf !== null && free.delete(lapOf)));
  const others = [...free];
  return party.map((member) =>
    kept.has(member)
      ? member
      : { ...member, lapOf: infants.includes(member) ? (others.shift() ?? null) : null },
  );
}

/** The first flight date on which someone who set out on a lap needs a seat, and pays a child's fare for it. */
export function outgrowsLapOn(
  dateOfBirth: CalendarDate,
  flightDates: readonly CalendarDate[],
  ages: AgePolicy,
): CalendarDate | null {
  const dates = [...flightDates].sort();
  const seated = dates.find((date) => passengerTypeOn(dateOfBirth, date, ages) !== 'infant');
  return seated && seated !== dates[0] ? seated : null;
}
