import { passengerTypeOn } from '@airline/domain/ages';
import { tidyName } from '@airline/domain/contact-details';
import { canBeTicketed } from '@airline/domain/names';
import { TITLES } from '@airline/domain/trip';
import { parseTypedDate } from '@airline/domain/typed-date';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useAirline } from '@/data';
import { useFieldRules } from '@/features/account';
import { Card, Chips, Text } from '@/ui';
import { FormField } from '@/ui/form-field';
import { KnownPeople, sameName } from './known-people';
import type { PartyForm } from './party-form';
import { AgeNote, AssistanceChoice, LapChoice, TicketName, type PersonProps } from './person-notes';
import { useSaleWindow } from './sale-window';
import { useStrings } from './strings';

export function PersonCard(props: PersonProps): ReactNode {
  const { form, index, dates } = props;
  const { control } = form;
  const t = useStrings();
  const { policy, offers } = useAirline();
  const today = useSaleWindow().first;
  const [departure = today] = dates;
  const path = `people.${index}` as const;
  const title = useController({ control, name: `${path}.title` }).field;
  const [id, searchedAs, typedBirth] = useWatch({
    control,
    name: [`${path}.id`, `${path}.searchedAs`, `${path}.dateOfBirth`],
  });
  const born = parseTypedDate(typedBirth).date;
  const type = born ? passengerTypeOn(born, departure, policy.ages) : searchedAs;
  const heading = t(searchedAs, { number: id.replace(/\D/g, '') });

  function checkBirth(typed: unknown, { people }: PartyForm): string | true {
    const { date, problem } = parseTypedDate(String(typed));
    if (problem) return t(`date_${problem}`);
    if (date > today) return t('bornInFuture');
    const person = people[index];
    const twice = people
      .slice(0, index)
      .some((other) => person && sameName(other, person) && parseTypedDate(other.dateOfBirth).date === date);
    return twice ? t('listedTwice') : true;
  }

  const ticketable = (typed: string): string | true => canBeTicketed(tidyName(typed)) || t('notTicketable');
  const name = {
    control,
    rules: { validate: { name: useFieldRules().name.validate, ticketable } },
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'off',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <Card role="group" aria-label={heading}>
      <Text variant="heading" heading={2}>
        {heading}
      </Text>
      <KnownPeople form={form} index={index} departure={departure} />
      {searchedAs === 'adult' && (
        <Chips
          label={t('personTitle')}
          options={TITLES.map((value) => ({ value, label: t(value) }))}
          value={title.value}
          onChange={(chosen) => title.onChange(chosen === title.value ? null : chosen)}
        />
      )}
      <FormField
        {...name}
        name={`${path}.firstName`}
        label={t('firstName')}
        onSubmitEditing={() => form.setFocus(`${path}.lastName`)}
      />
      <FormField
        {...name}
        name={`${path}.lastName`}
        label={t('lastName')}
        onSubmitEditing={() => form.setFocus(`${path}.dateOfBirth`)}
      />
      <FormField
        control={control}
        name={`${path}.dateOfBirth`}
        label={t('dateOfBirth')}
        placeholder={t('dateFormat')}
        inputMode="numeric"
        autoComplete="off"
        maxLength={40}
        rules={{ validate: checkBirth }}
      />
      <AgeNote {...props} />
      {type === 'infant' && <LapChoice {...props} />}
      <TicketName {...props} />
      {offers.includes('assistance') && <AssistanceChoice {...props} />}
    </Card>
  );
}
