import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_LENGTH } from '@airline/domain/feedback';
import Clock from 'lucide-react-native/icons/clock';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAirline, useStored } from '@/data';
import { Lead, SubmitButton, useSubmission } from '@/features/account';
import { NeedsConnection } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { announce, Button, Chips, EmptyState, goBack, Screen } from '@/ui';
import { FormField } from '@/ui/form-field';
import { outbox, postFeedback, type Feedback } from './feedback-outbox';
import { useStrings } from './strings';
import { useDraftGuard } from './use-draft-guard';

export function FeedbackScreen(): ReactNode {
  const t = useStrings();
  const [postedId, setPostedId] = useState<string | null>(null);
  const waits = useStored(outbox).some(({ id }) => id === postedId);
  return (
    <Screen title={t('feedback')} back="/profile">
      {postedId ? (
        <EmptyState
          icon={waits ? Clock : HeartHandshake}
          title={t('thanks')}
          message={t(waits ? 'feedbackWaits' : 'feedbackSent')}
        >
          <Button label={t('done')} onPress={() => goBack('/profile')} />
        </EmptyState>
      ) : (
        <FeedbackForm onPosted={setPostedId} />
      )}
    </Screen>
  );
}

function FeedbackForm({ onPosted }: { onPosted: (id: string) => void }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { phone } = useAirline().brand.contact;
  const form = useForm<Feedback>({ defaultValues: { category: null, text: '' } });
  const [category, text] = useWatch({ control: form.control, name: ['category', 'text'] });
  const submission = useSubmission(form, async (feedback) => {
    onPosted(await postFeedback(feedback));
    announce(t('thanks'));
  });
  useDraftGuard(text.trim() !== '' && !submission.sending);

  const count = (typed: string) => ({
    used: format.number(typed.trim().length),
    most: format.number(MAX_FEEDBACK_LENGTH),
  });
  function validate(typed: string): string | true {
    if (typed.trim() === '') return t('feedbackEmpty');
    return typed.trim().length <= MAX_FEEDBACK_LENGTH || t('feedbackTooLong', count(typed));
  }

  return (
    <>
      <NeedsConnection message={t('feedbackOffline')} />
      <Lead text={t('feedbackLead', { phone })} />
      <Chips
        label={t('category')}
        options={FEEDBACK_CATEGORIES.map((value) => ({ value, label: t(value) }))}
        value={category}
        onChange={(chosen) => form.setValue('category', chosen === category ? null : chosen)}
      />
      <FormField
        control={form.control}
        name="text"
        label={t('yourFeedback')}
        hint={t('characters', count(text))}
        rules={{ validate }}
        multiline
      />
      <SubmitButton label={t('send')} submission={submission} />
    </>
  );
}
