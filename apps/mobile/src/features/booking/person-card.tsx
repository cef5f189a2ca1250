import { passengerTypeOn } from '@airline/domain/ages';
import { tidyName } from '@airline/domain/contact-details';
import { canBeTicketed } from '@airline/domain/names';
import { parseTypedDate } from '@airline/domain/typed-date';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAirline } from '@/data';
import { useFieldRules } from '@/features/account';
import { Card, Row, Text } from '@/ui';
import { FormField } from '@/ui/form-field';
import { KnownPeople, sameName } from './known-people';
import type { PartyForm } from './party-form';
import { AgeNote, AssistanceChoice, LapChoice, TicketName, type PersonProps } from './person-notes';
import { useSaleWindow } from './sale-window';
import { useStrings } from './strings';
import { TitleField } from './title-field';

export function PersonCard(props: PersonProps): ReactNode {
  const { form, index, dates } = props;
  const { control } = form;
  const t = useStrings();
  const { policy, offers } = useAirline();
  const today = useSaleWindow().first;
  const [departure = today] = dates;
  const path = `people.${index}` as const;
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
      <Row wrap align="flex-start">
        <View style={styles.title}>
          <TitleField {...props} />
        </View>
        <View style={styles.name}>
          {' '}
          <FormField
            {...name}
            name={`${path}.firstName`}
            label={t('firstName')}
            onSubmitEditing={() => form.setFocus(`${path}.lastName`)}
          />
        </View>
      </Row>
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

const styles = StyleSheet.create({
  title: { minWidth: 76 },
  name: { flexGrow: 1, flexBasis: 150 },
});
