import { parseBookingRef } from '@airline/domain/booking-reference';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, saveTrip, showFieldErrors, syncNow, unwrap, useErrorMessage, useOnline } from '@/data';
import { NeedsConnection, SignedIn } from '@/features/itinerary';
import { Button, Card, Notice, Screen, Sheet, Text, toast } from '@/ui';
import { FormField } from '@/ui/form-field';
import { PassScanner } from './pass-scanner';
import { useStrings } from './strings';

interface Lookup {
  bookingRef: string;
  lastName: string;
}

export function AddBookingScreen(): ReactNode {
  const t = useStrings();
  return (
    <SignedIn title={t('addTitle')}>
      <AddBookingForm />
    </SignedIn>
  );
}

function AddBookingForm(): ReactNode {
  const t = useStrings();
  const explain = useErrorMessage();
  const online = useOnline();
  const [scanning, setScanning] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const form = useForm<Lookup>({ defaultValues: { bookingRef: '', lastName: '' } });
  const adding = useMutation({
    mutationFn: (body: Lookup) => unwrap(api.POST('/v1/trips', { body })),
    onMutate: () => setFailure(null),
    async onSuccess(trip) {
      await saveTrip(trip);
      toast(t('added'));
      router.replace(`/trips/${trip.id}`);
    },
    onError(error) {
      const refusals = {
        booking_not_found: t('bookingNotFound'),
        name_mismatch: t('nameMismatch'),
        already_added: t('alreadyAdded'),
      };
      if (!showFieldErrors(error, form, refusals)) setFailure(error);
      // The booking may have been added by a request whose reply was lost.
      void syncNow();
    },
  });
  const submit = (): void => {
    if (online && !adding.isPending) void form.handleSubmit((lookup) => adding.mutate(lookup))();
  };
  const fillFromPass = ({ bookingRef, lastName }: Lookup): void => {
    setScanning(false);
    form.reset({ bookingRef, lastName });
    submit();
  };
  return (
    <Screen
      title={t('addTitle')}
      back="/trips"
      footer={<Button label={t('addTitle')} loading={adding.isPending} disabled={!online} onPress={submit} />}
    >
      <NeedsConnection />
      <Text tone="muted">{t('addIntro')}</Text>
      <Card>
        <FormField
          control={form.control}
          name="bookingRef"
          label={t('bookingRef')}
          hint={t('bookingRefHint')}
          rules={{ validate: (typed) => parseBookingRef(typed) !== null || t('bookingRefInvalid') }}
          maxLength={40}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('lastName')}
        />
        <FormField
          control={form.control}
          name="lastName"
          label={t('lastName')}
          hint={t('lastNameHint')}
          rules={{ validate: (typed) => typed.trim() !== '' || t('lastNameMissing') }}
          maxLength={100}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="family-name"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </Card>
      {failure ? <Notice tone="bad" message={explain(failure)} /> : null}
      <Button
        variant="secondary"
        icon={ScanLine}
        label={t('scan')}
        disabled={!online}
        onPress={() => setScanning(true)}
      />
      <Sheet visible={scanning} title={t('scan')} onClose={() => setScanning(false)}>
        <PassScanner onPass={fillFromPass} />
      </Sheet>
    </Screen>
  );
}
