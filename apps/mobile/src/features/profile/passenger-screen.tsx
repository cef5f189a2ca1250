import { tidyName } from '@airline/domain/contact-details';
import { canBeTicketed } from '@airline/domain/names';
import { MAX_SAVED_PASSENGERS } from '@airline/domain/saved-passengers';
import { fullName, TITLES } from '@airline/domain/trip';
import { asTypedDate, parseTypedDate } from '@airline/domain/typed-date';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useErrorMessage } from '@/data';
import { SubmitButton, useFieldRules, useSubmission } from '@/features/account';
import { Button, Chips, confirm, goBack, toast } from '@/ui';
import { FormField } from '@/ui/form-field';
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
  const title = useController({ control, name: 'title' }).field;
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
      born_in_future: t('born_in_future'),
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
  const ticketable = (typed: string): string | true =>
    canBeTicketed(tidyName(typed)) || t('name_not_ticketable');
  const nameField = {
    control,
    rules: { validate: { name: useFieldRules().name.validate, ticketable } },
    autoCapitalize: 'words',
    autoCorrect: false,
    autoComplete: 'off',
  } as const;

  return (
    <>
      <Chips
        label={t('title')}
        options={TITLES.map((value) => ({ value, label: t(value) }))}
        value={title.value}
        onChange={(chosen) => title.onChange(chosen === title.value ? null : chosen)}
      />
      <FormField
        {...nameField}
        name="firstName"
        label={t('firstName')}
        {...submission.onReturn('lastName')}
      />
      <FormField
        {...nameField}
        name="lastName"
        label={t('lastName')}
        {...submission.onReturn('dateOfBirth')}
      />
      <FormField
        control={control}
        name="dateOfBirth"
        label={t('dateOfBirth')}
        placeholder={t('dateFormat')}
        inputMode="numeric"
        rules={{ validate: (typed) => parseTypedDate(typed).date !== null || t('dateUnreadable') }}
        {...submission.onReturn()}
      />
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
