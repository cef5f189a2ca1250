import { tidyEmail } from '@airline/domain/contact-details';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { guestApi, unwrap, useProfile } from '@/data';
import { announce, Button, EmptyState, goBack, Screen } from '@/ui';
import { typedEmail, useEntrance } from './entrance';
import { EmailField } from './fields';
import { Lead, SubmitButton } from './form-parts';
import { useStrings } from './strings';
import { useSubmission } from './use-submission';

export function ForgotPasswordScreen(): ReactNode {
  const t = useStrings();
  const signInLink = useEntrance().linkTo('/sign-in');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const known = useProfile()?.email ?? '';
  const form = useForm({ defaultValues: { email: typedEmail.get() || known } });
  const submission = useSubmission(form, async (body) => {
    await unwrap(guestApi.POST('/v1/forgot-password', { body }));
    setSentTo(tidyEmail(body.email));
    announce(t('checkInbox'));
  });
  return (
    <Screen title={t('resetTitle')} back={signInLink}>
      {sentTo ? (
        <EmptyState icon={MailCheck} title={t('checkInbox')} message={t('linkSent', { email: sentTo })}>
          <Button label={t('done')} onPress={() => goBack(signInLink)} />
          <Button variant="plain" label={t('tryAnotherEmail')} onPress={() => setSentTo(null)} />
        </EmptyState>
      ) : (
        <>
          <Lead heading={t('forgotHeading')} text={t('forgotLead')} />
          <EmailField control={form.control} name="email" {...submission.onReturn()} />
          <SubmitButton label={t('sendLink')} submission={submission} />
        </>
      )}
    </Screen>
  );
}
