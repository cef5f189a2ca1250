import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { signIn, useAirline, useProfile } from '@/data';
import { Button, Column, Row, Screen } from '@/ui';
import { typedEmail, useEntrance } from './entrance';
import { EmailField, PasswordField } from './fields';
import { Lead, OtherWay, SubmitButton } from './form-parts';
import { useStrings } from './strings';
import { useSubmission } from './use-submission';

export function SignInScreen(): ReactNode {
  const t = useStrings();
  const { brand } = useAirline();
  const { carryOn, linkTo } = useEntrance();
  const known = useProfile()?.email ?? '';
  const form = useForm({ defaultValues: { email: typedEmail.get() || known, password: '' } });
  const submission = useSubmission(form, (values) => signIn(values).then(carryOn));
  const keepEmail = (): void => typedEmail.set(form.getValues('email'));
  return (
    <Screen title={t('signIn')} subtitle={brand.name}>
      <Lead heading={t('signInHeading')} text={t('signInLead')} />
      <EmailField control={form.control} name="email" {...submission.onReturn('password')} />
      <Column gap="none">
        <PasswordField control={form.control} name="password" {...submission.onReturn()} />
        <Row justify="flex-end">
          <Button
            compact
            variant="plain"
            label={t('forgotPassword')}
            onPress={() => {
              keepEmail();
              router.push(linkTo('/forgot-password'));
            }}
          />
        </Row>
      </Column>
      <SubmitButton label={t('signIn')} submission={submission} />
      <OtherWay
        question={t('newHere', { brand: brand.name })}
        label={t('createAccount')}
        onPress={() => {
          keepEmail();
          router.replace(linkTo('/sign-up'));
        }}
      />
    </Screen>
  );
}
