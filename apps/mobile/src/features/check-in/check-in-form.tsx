import { fullName, type Passenger, type Segment, type Trip } from '@airline/domain/trip';
import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useOnline } from '@/data';
import { NeedsConnection } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Button, Card, Checkbox, Divider, FieldError, Notice, Section, Text } from '@/ui';
import { CheckInFrame } from './check-in-frame';
import { DangerousGoods } from './dangerous-goods';
import { DocumentFields } from './document-fields';
import { GivenDocument } from './given-document';
import { useStrings } from './strings';
import { useCheckIn, type CheckIn } from './use-check-in';
import { usePlaceOf } from './use-place-of';

function PassengerCard({
  trip,
  passenger,
  checkIn,
}: {
  trip: Trip;
  passenger: Passenger;
  checkIn: CheckIn;
}): ReactNode {
  const t = useStrings();
  const { segments, waiting, going } = checkIn;
  const place = usePlaceOf(trip, segments)(passenger);
  const done = !waiting.includes(passenger);
  const onLap = segments[0]?.travellers.some(
    ({ passengerId, lapOf }) => passengerId === passenger.id && lapOf,
  );
  return (
    <Card role="group" aria-label={fullName(passenger)}>
      <Checkbox
        label={fullName(passenger)}
        description={done ? `${t('alreadyIn')} · ${place}` : place}
        checked={done || going.includes(passenger)}
        disabled={done || onLap}
        onChange={() => checkIn.toggle(passenger)}
      />
      {checkIn.needsDocuments && going.includes(passenger) && (
        <>
          <Divider />
          {checkIn.isTyping(passenger) ? (
            <DocumentFields trip={trip} passenger={passenger} checkingIn={segments} />
          ) : (
            <GivenDocument
              trip={trip}
              passenger={passenger}
              onReplace={() => checkIn.replaceDocument(passenger)}
            />
          )}
        </>
      )}
    </Card>
  );
}

export function CheckInForm({ trip, segment }: { trip: Trip; segment: Segment }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const online = useOnline();
  const checkIn = useCheckIn(trip, segment);
  const { form, going, error } = checkIn;
  // The box to tick stays beside the button, so that a long party never has to scroll in search of it.
  const footer = (
    <>
      {error && <Notice tone="bad" message={error} />}
      <Controller
        control={form.control}
        name="dangerousGoodsAccepted"
        rules={{ required: t('acceptFirst') }}
        render={({ field, fieldState }) => (
          <Checkbox
            label={t('accept')}
            checked={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button
        label={t('checkIn')}
        loading={checkIn.busy}
        disabled={!online || going.length === 0}
        onPress={checkIn.submit}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <CheckInFrame trip={trip} segments={checkIn.segments} footer={footer}>
        <NeedsConnection message={t('needsConnection')} />
        <Section title={t('passengers')}>
          {trip.passengers.map((passenger) => (
            <PassengerCard key={passenger.id} trip={trip} passenger={passenger} checkIn={checkIn} />
          ))}
          <FieldError message={going.length === 0 ? t('chooseSomeone') : undefined} />
        </Section>
        <Section title={t('dangerousGoods')}>
          <Card>
            <DangerousGoods />
          </Card>
        </Section>
        <Text variant="caption" tone="muted" center>
          {t('closesAt', { time: format.dateTime(segment.checkInClosesAt) })}
        </Text>
      </CheckInFrame>
    </FormProvider>
  );
}
