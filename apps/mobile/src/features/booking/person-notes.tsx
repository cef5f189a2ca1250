import { ageOn, passengerTypeOn } from '@airline/domain/ages';
import { canBeTicketed, ticketSpelling } from '@airline/domain/names';
import { outgrowsLapOn } from '@airline/domain/party';
import type { CalendarDate } from '@airline/domain/time';
import { ASSISTANCE_KINDS } from '@airline/domain/trip';
import { parseTypedDate } from '@airline/domain/typed-date';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useAirline } from '@/data';
import { useFormat } from '@/i18n';
import { Button, Checkbox, Chips, Column, makeStyles, Notice, radius, Row, space, Text } from '@/ui';
import { passengersOf, type PartyForm } from './party-form';
import { useStrings } from './strings';

export interface PersonProps {
  form: UseFormReturn<PartyForm>;
  index: number;
  /** The day of each flight, in order. */
  dates: CalendarDate[];
}

export function TicketName({ form: { control }, index }: PersonProps): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const names = useWatch({ control, name: [`people.${index}.lastName`, `people.${index}.firstName`] });
  const spelled = names.map((name) => (canBeTicketed(name) ? ticketSpelling(name) : '…')).join(' / ');
  return (
    <Column gap="xxs" accessible style={styles.ticket}>
      <Text variant="overline" tone="muted">
        {t('onTicket')}
      </Text>
      <Text variant="strong" style={styles.spelling}>
        {spelled}
      </Text>
      <Text variant="caption" tone="muted">
        {t('onTicketHint')}
      </Text>
    </Column>
  );
}

/** Says so when a birth date changes what was searched for, and with it the price. */
export function AgeNote({ form: { control }, index, dates }: PersonProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { ages } = useAirline().policy;
  const person = useWatch({ control, name: `people.${index}` });
  const born = parseTypedDate(person.dateOfBirth).date;
  const [departure] = dates;
  if (!born || !departure || born > departure) return null;
  const name = person.firstName.trim() || t('thisPassenger');
  const seatFrom = outgrowsLapOn(born, dates, ages);
  if (seatFrom) {
    const values = { name, age: ages.infantUnder, date: format.date(seatFrom, 'dayMonth') };
    return (
      <Notice
        tone="warn"
        icon={Cake}
        title={t('outgrowsLapTitle', values)}
        message={t('outgrowsLap', values)}
      />
    );
  }
  const type = passengerTypeOn(born, departure, ages);
  return (
    type !== person.searchedAs && (
      <Notice tone="warn" message={t(`travelsAs_${type}`, { name, age: ageOn(born, departure) })} />
    )
  );
}

export function LapChoice({ form, index, dates: [departure = ''] }: PersonProps): ReactNode {
  const t = useStrings();
  const { ages } = useAirline().policy;
  const party = passengersOf(useWatch({ control: form.control, name: 'people' }), departure, ages);
  const adults = party.filter(({ dateOfBirth }) => passengerTypeOn(dateOfBirth, departure, ages) === 'adult');
  const choose = (adultId: string): void => {
    const before = party[index]?.lapOf ?? null;
    party.forEach(({ lapOf }, at) => {
      if (lapOf) form.setValue(`people.${at}.lapOf`, lapOf === adultId ? before : lapOf);
    });
    form.setValue(`people.${index}.lapOf`, adultId);
  };
  const options = adults.map(({ id, firstName }, at) => ({
    value: id,
    label: firstName || t('adult', { number: at + 1 }),
  }));
  return <Chips label={t('onLapOf')} options={options} value={party[index]?.lapOf} onChange={choose} />;
}

export function AssistanceChoice({ form: { control }, index }: PersonProps): ReactNode {
  const t = useStrings();
  const { value, onChange } = useController({ control, name: `people.${index}.assistance` }).field;
  const [open, setOpen] = useState(value.length > 0);
  if (!open) {
    return (
      <Row style={{ marginLeft: -space.md, marginVertical: -space.xs }}>
        <Button
          compact
          variant="plain"
          icon={Accessibility}
          label={t('askAssistance')}
          onPress={() => setOpen(true)}
        />
      </Row>
    );
  }
  return (
    <Column gap="none" role="group" aria-label={t('assistance')}>
      <Text variant="label">{t('assistance')}</Text>
      {ASSISTANCE_KINDS.map((kind) => (
        <Checkbox
          key={kind}
          label={t(kind)}
          checked={value.includes(kind)}
          onChange={(on) => onChange(on ? [...value, kind] : value.filter((other) => other !== kind))}
        />
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  ticket: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.sunken },
  spelling: { letterSpacing: 1 },
}));
