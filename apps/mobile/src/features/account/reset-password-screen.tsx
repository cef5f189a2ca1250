import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { errorCode, guestApi, signInWith, unwrap } from '@/data';
import { announce, Button, EmptyState, Screen, toast } from '@/ui';
import { restartAt } from './entrance';
import { NewPasswordField } from './fields';
import { Lead, SubmitButton } from './form-parts';
import { useStrings } from './strings';
import { useSubmission } from './use-submission';

export function ResetPasswordScreen(): ReactNode {
  const t = useStrings();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [refusedToken, setRefusedToken] = useState('');
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useSubmission(form, async ({ password }) => {
    try {
      await signInWith(() => unwrap(guestApi.POST('/v1/reset-password', { body: { token, password } })));
      toast(t('passwordSaved'));
      restartAt('/trips');
    } catch (error) {
      if (errorCode(error) !== 'link_expired') throw error;
      setRefusedToken(token);
      announce(t('linkExpiredTitle'));
    }
  });
  return (
    <Screen title={t('resetTitle')}>
      {token === refusedToken ? (
        <EmptyState icon={Unlink} title={t('linkExpiredTitle')} message={t('linkExpired')}>
          <Button label={t('getNewLink')} onPress={() => router.replace('/forgot-password')} />
        </EmptyState>
      ) : (
        <>
          <Lead heading={t('resetHeading')} text={t('resetLead')} />
          <NewPasswordField control={form.control} name="password" {...submission.onReturn()} />
          <SubmitButton label={t('savePassword')} submission={submission} />
        </>
      )}
    </Screen>
  );
}
