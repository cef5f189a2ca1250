import { passengerTypeOn } from '@airline/domain/ages';
import { parseTypedDate } from '@airline/domain/typed-date';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAirline } from '@/data';
import { BirthDateField, TicketNameField, TitleField } from '@/features/person';
import { Card, Row, Text } from '@/ui';
import { KnownPeople, sameName } from './known-people';
import { AgeNote, AssistanceChoice, LapChoice, TicketName, type PersonProps } from './person-notes';
import { useStrings } from './strings';

export function PersonCard(props: PersonProps): ReactNode {
  const { form, index, dates } = props;
  const { control } = form;
  const t = useStrings();
  const { policy, offers } = useAirline();
  const [departure = ''] = dates;
  const path = `people.${index}` as const;
  const [id, searchedAs, typedBirth] = useWatch({
    control,
    name: [`${path}.id`, `${path}.searchedAs`, `${path}.dateOfBirth`],
  });
  const born = parseTypedDate(typedBirth).date;
  const type = born ? passengerTypeOn(born, departure, policy.ages) : searchedAs;
  const heading = t(searchedAs, { number: id.replace(/\D/g, '') });

  function listedTwice(date: string): string | null {
    const person = form.getValues(path);
    const earlier = form.getValues('people').slice(0, index);
    const twice = earlier.some(
      (other) => sameName(other, person) && parseTypedDate(other.dateOfBirth).date === date,
    );
    return twice ? t('listedTwice') : null;
  }

  return (
    <Card role="group" aria-label={heading}>
      <Text variant="heading" heading={2}>
        {heading}
      </Text>
      <KnownPeople form={form} index={index} departure={departure} />
      <Row wrap align="flex-start">
        <View style={styles.title}>
          <TitleField control={control} name={`${path}.title`} />
        </View>
        <View style={styles.name}>
          {' '}
          <TicketNameField
            control={control}
            name={`${path}.firstName`}
            part="firstName"
            onSubmitEditing={() => form.setFocus(`${path}.lastName`)}
          />
        </View>
      </Row>
      <TicketNameField
        control={control}
        name={`${path}.lastName`}
        part="lastName"
        onSubmitEditing={() => form.setFocus(`${path}.dateOfBirth`)}
      />
      <BirthDateField control={control} name={`${path}.dateOfBirth`} objection={listedTwice} />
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
