import type { ReactNode } from 'react';
import { createSignal, useSignal } from '@/signal';
import { Button } from './button';
import { Sheet } from './sheet';
import { useStrings } from './strings';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const asked = createSignal<(Question & { answer: (yes: boolean) => void }) | null>(null);

/** Asks before something that cannot be undone. Closing the question is a no. */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      asked.set(null);
      resolve(yes);
    };
    asked.set({ ...question, answer });
  });
}

export function ConfirmHost(): ReactNode {
  const t = useStrings();
  const question = useSignal(asked);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
  const footer = (
    <>
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={() => answer(false)} />
    </>
  );
  return (
    <Sheet visible title={title} onClose={() => answer(false)} footer={footer}>
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}
