import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { api, saveProfile, unwrap, type Profile } from '@/data';
import { NameField, PhoneField, SubmitButton, useSubmission } from '@/features/account';
import { goBack, toast } from '@/ui';
import { FormScreen } from './form-screen';
import { useStrings } from './strings';
import { useDraftGuard } from './use-draft-guard';

export function DetailsScreen(): ReactNode {
  const t = useStrings();
  return (
    <FormScreen title={t('details')} lead={t('detailsLead')}>
      {(profile) => <DetailsForm profile={profile} />}
    </FormScreen>
  );
}

function DetailsForm({ profile: { firstName, lastName, phone } }: { profile: Profile }): ReactNode {
  const t = useStrings();
  const form = useForm({ defaultValues: { firstName, lastName, phone: phone ?? '' } });
  const markSaved = useDraftGuard(useFormState({ control: form.control }).isDirty);
  const submission = useSubmission(form, async (body) => {
    await saveProfile(await unwrap(api.PATCH('/v1/profile', { body })));
    markSaved();
    toast(t('saved'));
    goBack('/profile');
  });
  return (
    <>
      <NameField control={form.control} name="firstName" {...submission.onReturn('lastName')} />
      <NameField control={form.control} name="lastName" {...submission.onReturn('phone')} />
      <PhoneField control={form.control} name="phone" {...submission.onReturn()} />
      <SubmitButton label={t('save')} submission={submission} />
    </>
  );
}
