import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, saveProfile, unwrap, useProfile } from '@/data';
import { EmailField, PasswordField, SubmitButton, useSubmission } from '@/features/account';
import { FormScreen } from './form-screen';
import { useStrings } from './strings';

export function EmailScreen(): ReactNode {
  const t = useStrings();
  const email = useProfile()?.email ?? '';
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submission = useSubmission(form, async (body) => {
    await unwrap(api.POST('/v1/account/email', { body }));
    await saveProfile(await unwrap(api.GET('/v1/profile')));
    router.replace('/verify-email');
  });
  return (
    <FormScreen title={t('changeEmail')} lead={t('emailLead', { email })}>
      {() => (
        <>
          <EmailField
            control={form.control}
            name="email"
            label={t('newEmail')}
            {...submission.onReturn('password')}
          />
          <PasswordField control={form.control} name="password" {...submission.onReturn()} />
          <SubmitButton label={t('changeEmail')} submission={submission} />
        </>
      )}
    </FormScreen>
  );
}
