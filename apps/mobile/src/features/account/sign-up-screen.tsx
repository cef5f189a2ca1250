import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { signUp, useAirline } from '@/data';
import { Screen } from '@/ui';
import { typedEmail, useEntrance } from './entrance';
import { EmailField, NameField, NewPasswordField } from './fields';
import { Lead, OtherWay, SubmitButton } from './form-parts';
import { useStrings } from './strings';
import { useSubmission } from './use-submission';

export function SignUpScreen(): ReactNode {
  const t = useStrings();
  const { brand } = useAirline();
  const { carryOn, linkTo } = useEntrance();
  const form = useForm({
    defaultValues: { firstName: '', lastName: '', email: typedEmail.get(), password: '' },
  });
  const submission = useSubmission(form, (values) => signUp(values).then(carryOn));
  return (
    <Screen title={t('createAccount')} subtitle={brand.name}>
      <Lead heading={t('signUpHeading')} text={t('signUpLead')} />
      <NameField control={form.control} name="firstName" {...submission.onReturn('lastName')} />
      <NameField control={form.control} name="lastName" {...submission.onReturn('email')} />
      <EmailField control={form.control} name="email" {...submission.onReturn('password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        {...submission.onReturn()}
      />
      <SubmitButton label={t('createAccount')} submission={submission} />
      <OtherWay
        question={t('haveAccount')}
        label={t('signIn')}
        onPress={() => {
          typedEmail.set(form.getValues('email'));
          router.replace(linkTo('/sign-in'));
        }}
      />
    </Screen>
  );
}
