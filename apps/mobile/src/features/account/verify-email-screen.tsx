import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, saveProfile, unwrap, useErrorMessage, type Profile } from '@/data';
import { announce, Button, EmptyState, goBack, Row, Screen, toast } from '@/ui';
import { FormField } from '@/ui/form-field';
import { Lead, SubmitButton } from './form-parts';
import { ProfileGate } from './profile-gate';
import { useStrings } from './strings';
import { useSubmission } from './use-submission';

export function VerifyEmailScreen(): ReactNode {
  const t = useStrings();
  return (
    <ProfileGate title={t('verifyTitle')} message={t('verifySignIn')}>
      {(profile) => (
        <Screen title={t('verifyTitle')} back="/profile">
          {profile.emailVerified ? (
            <EmptyState
              icon={BadgeCheck}
              title={t('verifiedTitle')}
              message={t('verifiedMessage', { email: profile.email })}
            >
              <Button label={t('done')} onPress={() => goBack('/trips')} />
            </EmptyState>
          ) : (
            <CodeForm profile={profile} />
          )}
        </Screen>
      )}
    </ProfileGate>
  );
}

function CodeForm({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings();
  const messageOf = useErrorMessage();
  const { code: linked = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useForm({ values: { code: linked } });
  const submission = useSubmission(form, async (body) => {
    await unwrap(api.POST('/v1/account/verify-email', { body }));
    announce(t('verifiedTitle'));
    await saveProfile({ ...profile, emailVerified: true });
  });
  const resend = useMutation({
    mutationFn: () => unwrap(api.POST('/v1/account/verification-code')),
    onSuccess: () => toast(t('codeSent')),
    onError: (error) => toast(messageOf(error), 'bad'),
  });
  const submitLinked = useEffectEvent(submission.submit);
  useEffect(() => {
    if (linked) submitLinked();
  }, [linked]);

  return (
    <>
      <Lead heading={t('checkInbox')} text={t('verifyLead', { email: profile.email })} />
      <FormField
        control={form.control}
        name="code"
        label={t('code')}
        rules={{ required: t('code_required') }}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...submission.onReturn()}
      />
      <SubmitButton label={t('confirm')} submission={submission} />
      <Row wrap justify="center">
        <Button
          compact
          variant="plain"
          label={t('sendNewCode')}
          loading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          compact
          variant="plain"
          label={t('changeEmail')}
          onPress={() => router.replace('/profile/email')}
        />
      </Row>
    </>
  );
}
