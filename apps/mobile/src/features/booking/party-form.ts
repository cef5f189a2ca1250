import type { PartyMember, PassengerType } from '@airline/domain/ages';
import { tidyName } from '@airline/domain/contact-details';
import { withLaps, type PartyCounts } from '@airline/domain/party';
import type { AgePolicy } from '@airline/domain/policy';
import { addDays, type CalendarDate } from '@airline/domain/time';
import type { AssistanceKind, Title } from '@airline/domain/trip';
import { parseTypedDate } from '@airline/domain/typed-date';

/** A passenger as typed. */
export interface PersonForm {
  /** The place in the search, "child-2", which stays the same when the other counts change. */
  id: string;
  searchedAs: PassengerType;
  title: Title | null;
  firstName: string;
  lastName: string;
  dateOfBirth: string;
  lapOf: string | null;
  assistance: AssistanceKind[];
}

export interface PartyForm {
  people: PersonForm[];
  email: string;
  phone: string;
  remember: boolean;
  /** Set by Continue and cleared by any edit, so that later steps never see details that were not checked. */
  checked: boolean;
}

export interface Passenger extends PartyMember {
  title: Title | null;
  firstName: string;
  lastName: string;
  assistance: AssistanceKind[];
}

export const NOBODY = { title: null, firstName: '', lastName: '', dateOfBirth: '' };

/** One person for each place in the search, with whatever was typed for that place before. */
export function peopleFor(counts: PartyCounts, typed: readonly PersonForm[]): PersonForm[] {
  const places = (searchedAs: PassengerType, length: number): PersonForm[] =>
    Array.from({ length }, (_, at) => {
      const id = `${searchedAs}-${at + 1}`;
      return (
        typed.find((person) => person.id === id) ?? { ...NOBODY, id, searchedAs, lapOf: null, assistance: [] }
      );
    });
  return [
    ...places('adult', counts.adults),
    ...places('child', counts.children),
    ...places('infant', counts.infants),
  ];
}

/** Until a birth date can be read, the person counts as the type that was searched for, so totals and laps always make sense. */
export function passengersOf(
  people: readonly PersonForm[],
  departure: CalendarDate,
  ages: AgePolicy,
): Passenger[] {
  const years = { adult: ages.exitRowFrom, child: ages.infantUnder, infant: 0 };
  const passengers = people.map(({ searchedAs, ...person }) => ({
    ...person,
    firstName: tidyName(person.firstName),
    lastName: tidyName(person.lastName),
    dateOfBirth: parseTypedDate(person.dateOfBirth).date ?? addDays(departure, -366 * years[searchedAs]),
  }));
  return withLaps(passengers, departure, ages);
}
