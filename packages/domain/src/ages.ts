import type { AgePolicy } from './policy.ts';
import type { CalendarDate } from './time.ts';

export const PASSENGER_TYPES = ['adult', 'child', 'infant'] as const;
export type PassengerType = (typeof PASSENGER_TYPES)[number];

/** Someone born on 29 February turns a year older on 1 March in other years. */
export function ageOn(dateOfBirth: CalendarDate, date: CalendarDate): number {
  const years = Number(date.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  return date.slice(5) < dateOfBirth.slice(5) ? years - 1 : years;
}

/** A type is never stored: an infant on the way out can be a child on the way home. */
export function passengerTypeOn(
  dateOfBirth: CalendarDate,
  date: CalendarDate,
  ages: AgePolicy,
): PassengerType {
  const age = ageOn(dateOfBirth, date);
  if (age < ages.infantUnder) return 'infant';
  return age < ages.childUnder ? 'child' : 'adult';
}

/** A passenger as one flight sees them, with no birth date. */
export interface Traveller {
  passengerId: string;
  type: PassengerType;
  /** The adult whose lap an infant is on. */
  lapOf: string | null;
  /** Whoever sits at an exit must be able to open it: old enough, with no infant and no need of assistance. */
  exitRowAllowed: boolean;
}

export interface PartyMember {
  id: string;
  dateOfBirth: CalendarDate;
  lapOf: string | null;
  assistance: readonly string[];
}

export function travellersOn(
  party: readonly PartyMember[],
  date: CalendarDate,
  ages: AgePolicy,
): Traveller[] {
  const isInfant = (member: PartyMember): boolean =>
    passengerTypeOn(member.dateOfBirth, date, ages) === 'infant';
  const laps = new Set(party.filter(isInfant).map((infant) => infant.lapOf));
  return party.map((member) => ({
    passengerId: member.id,
    type: passengerTypeOn(member.dateOfBirth, date, ages),
    lapOf: isInfant(member) ? member.lapOf : null,
    exitRowAllowed:
      ageOn(member.dateOfBirth, date) >= ages.exitRowFrom &&
      !laps.has(member.id) &&
      member.assistance.length === 0,
  }));
}
