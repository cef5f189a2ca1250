import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, signOut, unwrap, useTrips } from '@/data';
import { PasswordField, restartAt, SubmitButton, useSubmission } from '@/features/account';
import { confirm, Notice, Text, toast } from '@/ui';
import { FormScreen } from './form-screen';
import { useStrings } from './strings';

export function DeleteScreen(): ReactNode {
  const t = useStrings();
  const references =
    useTrips()?.flatMap(({ status, bookingRef }) => (status === 'cancelled' ? [] : bookingRef)) ?? [];
  const form = useForm({ defaultValues: { password: '' } });
  const submission = useSubmission(form, async (body) => {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('deleteForGood'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await unwrap(api.POST('/v1/account/delete', { body }));
    await signOut();
    toast(t('deleted'));
    restartAt('/welcome');
  });
  return (
    <FormScreen title={t('deleteAccount')} lead={`${t('deleteLead')} ${t('paymentsKept')}`}>
      {() => (
        <>
          {references.length > 0 && (
            <Notice tone="warn" title={t('bookingsStand')} message={t('bookingsStandMessage')}>
              <Text variant="strong" selectable>
                {references.join(', ')}
              </Text>
            </Notice>
          )}
          <PasswordField control={form.control} name="password" {...submission.onReturn()} />
          <SubmitButton danger label={t('deleteAccount')} submission={submission} />
        </>
      )}
    </FormScreen>
  );
}
