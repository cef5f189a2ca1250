import { passengerTypeOn } from '@airline/domain/ages';
import { ticketSpelling } from '@airline/domain/names';
import type { CalendarDate } from '@airline/domain/time';
import { fullName } from '@airline/domain/trip';
import { asTypedDate, parseTypedDate } from '@airline/domain/typed-date';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useAirline, useProfile } from '@/data';
import { savePassenger, useSavedPassengers, type SavedPassenger } from '@/features/profile';
import { Chips } from '@/ui';
import { NOBODY, type PartyForm, type Passenger, type PersonForm } from './party-form';
import { useStrings } from './strings';

type Identity = Pick<PersonForm, keyof typeof NOBODY>;
type Named = Pick<Identity, 'firstName' | 'lastName'>;

export function sameName(one: Named, other: Named): boolean {
  return ticketSpelling(fullName(one)) === ticketSpelling(fullName(other));
}

function identityOf({ title, firstName, lastName, dateOfBirth }: SavedPassenger): Identity {
  return { title, firstName, lastName, dateOfBirth: asTypedDate(dateOfBirth) };
}

/** The account holder: the eldest saved passenger of their name, or the name alone. */
export function selfAmong(saved: readonly SavedPassenger[], { firstName, lastName }: Named): Identity {
  const self = saved.find((person) => sameName(person, { firstName, lastName }));
  return self ? identityOf(self) : { ...NOBODY, firstName, lastName };
}

export function fillIn(form: UseFormReturn<PartyForm>, index: number, identity: Identity): void {
  for (const field of ['title', 'firstName', 'lastName', 'dateOfBirth'] as const) {
    form.setValue(`people.${index}.${field}`, identity[field]);
    form.clearErrors(`people.${index}.${field}`);
  }
}

export async function saveNewcomers(
  party: readonly Passenger[],
  saved: readonly SavedPassenger[],
): Promise<void> {
  for (const { title, firstName, lastName, dateOfBirth } of party) {
    const person = { title, firstName, lastName, dateOfBirth };
    if (!saved.some((known) => known.dateOfBirth === dateOfBirth && sameName(known, person)))
      await savePassenger(person);
  }
}

interface KnownPeopleProps {
  form: UseFormReturn<PartyForm>;
  index: number;
  departure: CalendarDate;
}

/** The traveller and their saved passengers who suit this place and are not in another. */
export function KnownPeople({ form, index, departure }: KnownPeopleProps): ReactNode {
  const t = useStrings();
  const { ages } = useAirline().policy;
  const profile = useProfile();
  const saved = useSavedPassengers();
  const people = useWatch({ control: form.control, name: 'people' });
  const person = people[index];
  if (!person || !profile) return null;

  const isIn = (typed: Identity, known: Identity): boolean =>
    typed.firstName === known.firstName &&
    typed.lastName === known.lastName &&
    (!known.dateOfBirth || parseTypedDate(known.dateOfBirth).date === parseTypedDate(typed.dateOfBirth).date);
  const suited = saved
    .filter(({ dateOfBirth }) => passengerTypeOn(dateOfBirth, departure, ages) === person.searchedAs)
    .map(identityOf);
  const self = person.searchedAs === 'adult' ? [selfAmong(saved, profile)] : [];
  const known = [...self, ...suited.filter((other) => !self.some((own) => isIn(other, own)))].filter(
    (each) => !people.some((other) => other !== person && isIn(other, each)),
  );
  if (known.length === 0) return null;

  const options = known.map((each, value) => ({ value, label: each === self[0] ? t('me') : fullName(each) }));
  return (
    <Chips
      hideLabel
      label={t('savedPassengers')}
      options={[...options, { value: -1, label: t('someoneElse') }]}
      value={known.findIndex((each) => isIn(person, each))}
      onChange={(at) =>
        (known[at] || known.some((each) => isIn(person, each))) && fillIn(form, index, known[at] ?? NOBODY)
      }
    />
  );
}
