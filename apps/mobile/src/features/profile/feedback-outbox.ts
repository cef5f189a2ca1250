import type { FeedbackCategory } from '@airline/domain/feedback';
import { randomUUID } from 'expo-crypto';
import { api, defineLocal, isOnline, onSynced, unwrap } from '@/data';

export interface Feedback {
  category: FeedbackCategory | null;
  text: string;
}

/** The one action that waits for a connection. The server knows a message by its id, so sending it again is safe. */
export const outbox = defineLocal<(Feedback & { id: string })[]>('feedback-outbox', []);

async function sendWaiting(): Promise<void> {
  try {
    for (const body of outbox.get()) {
      await unwrap(api.POST('/v1/feedback', { body }));
      await outbox.set(outbox.get().filter(({ id }) => id !== body.id));
    }
  } catch {
    // The rest stay in the outbox, where Profile shows them, until the next sync.
  }
}

onSynced(sendWaiting);
// In a browser this module can arrive after the first sync.
void sendWaiting();

/** Gives the message's id. It is sent now or after a later sync, and until then it is in the outbox. */
export async function postFeedback({ category, text }: Feedback): Promise<string> {
  const id = randomUUID();
  // The server refuses half an emoji or a NUL, and such a message would block the outbox for good.
  const storable = text.replace(/[\p{Cs}\0]/gu, '\ufffd');
  // A disk that refuses is shown by the offline banner, and the message is still sent from memory.
  await outbox.set([...outbox.get(), { id, category, text: storable }]).catch(() => undefined);
  if (isOnline()) await sendWaiting();
  return id;
}
