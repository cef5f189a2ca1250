import { MAX_SAVED_PASSENGERS } from '@airline/domain/saved-passengers';
import { fullName } from '@airline/domain/trip';
import { asTypedDate, parseTypedDate } from '@airline/domain/typed-date';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useErrorMessage } from '@/data';
import { SubmitButton, useSubmission } from '@/features/account';
import { BirthDateField, TicketNameField, TitleField } from '@/features/person';
import { Button, confirm, goBack, toast } from '@/ui';
import { FormScreen } from './form-screen';
import { removePassenger, savePassenger, useSavedPassengers, type SavedPassenger } from './saved-passengers';
import { useStrings } from './strings';
import { useDraftGuard } from './use-draft-guard';

/** Its address ends in a saved passenger's id, in `new`, or in `self` to start from the profile's name. */
export function PassengerScreen(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useSavedPassengers().find((passenger) => passenger.id === id);
  return (
    <FormScreen title={t(saved ? 'editPassenger' : 'addPassenger')} lead={t('passengerLead')}>
      {(profile) => (
        <PassengerForm key={saved?.id} saved={saved} name={saved ?? (id === 'self' ? profile : undefined)} />
      )}
    </FormScreen>
  );
}

interface PassengerFormProps {
  saved: SavedPassenger | undefined;
  name: { firstName: string; lastName: string } | undefined;
}

function PassengerForm({ saved, name }: PassengerFormProps): ReactNode {
  const t = useStrings();
  const messageOf = useErrorMessage();
  const form = useForm({
    defaultValues: {
      title: saved?.title ?? null,
      firstName: name?.firstName ?? '',
      lastName: name?.lastName ?? '',
      dateOfBirth: saved ? asTypedDate(saved.dateOfBirth) : '',
    },
  });
  const { control } = form;
  const markSaved = useDraftGuard(useFormState({ control }).isDirty);
  function leave(): void {
    markSaved();
    goBack('/profile/passengers');
  }
  const submission = useSubmission(
    form,
    (values) =>
      savePassenger(
        { ...values, dateOfBirth: parseTypedDate(values.dateOfBirth).date ?? '' },
        saved?.id,
      ).then(leave),
    {
      born_too_long_ago: t('born_too_long_ago'),
      too_many_saved: t('too_many_saved', { most: MAX_SAVED_PASSENGERS }),
      already_saved: t('already_saved'),
    },
  );
  const removal = useMutation({
    async mutationFn(passenger: SavedPassenger) {
      const question = {
        title: t('removeTitle', { name: fullName(passenger) }),
        message: t('removeMessage'),
      };
      if (!(await confirm({ ...question, confirmLabel: t('remove'), danger: true }))) return;
      await removePassenger(passenger.id);
      leave();
    },
    onError: (error) => toast(messageOf(error), 'bad'),
  });

  return (
    <>
      <TitleField control={control} name="title" />
      <TicketNameField
        control={control}
        name="firstName"
        part="firstName"
        {...submission.onReturn('lastName')}
      />
      <TicketNameField
        control={control}
        name="lastName"
        part="lastName"
        {...submission.onReturn('dateOfBirth')}
      />
      <BirthDateField control={control} name="dateOfBirth" {...submission.onReturn()} />
      <SubmitButton label={t('save')} submission={submission} />
      {saved && (
        <Button
          variant="danger"
          label={t('removePassenger')}
          loading={removal.isPending}
          onPress={() => removal.mutate(saved)}
        />
      )}
    </>
  );
}
