import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, unwrap } from '@/data';
import { NewPasswordField, PasswordField, SubmitButton, useSubmission } from '@/features/account';
import { Button, goBack, toast } from '@/ui';
import { FormScreen } from './form-screen';
import { useStrings } from './strings';

export function PasswordScreen(): ReactNode {
  const t = useStrings();
  const form = useForm({ defaultValues: { password: '', newPassword: '' } });
  const submission = useSubmission(form, async (body) => {
    await unwrap(api.POST('/v1/account/password', { body }));
    toast(t('passwordChanged'));
    goBack('/profile');
  });
  return (
    <FormScreen title={t('changePassword')} lead={t('passwordLead')}>
      {() => (
        <>
          <PasswordField
            control={form.control}
            name="password"
            label={t('currentPassword')}
            {...submission.onReturn('newPassword')}
          />
          <NewPasswordField control={form.control} name="newPassword" {...submission.onReturn()} />
          <SubmitButton label={t('changePassword')} submission={submission} />
          <Button
            compact
            variant="plain"
            label={t('forgotPassword')}
            onPress={() => router.push('/forgot-password')}
          />
        </>
      )}
    </FormScreen>
  );
}
