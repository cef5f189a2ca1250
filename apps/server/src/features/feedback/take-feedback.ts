import type { FeedbackCategory } from '@airline/domain/feedback';
import type { Context } from '../../infra/context.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { queueMail } from '../accounts/index.ts';
import { feedback } from './tables.ts';

interface Message {
  id: string;
  category: FeedbackCategory | null;
  text: string;
}

const HEADINGS: Record<FeedbackCategory, string> = {
  idea: 'An idea',
  problem: 'A problem',
  praise: 'Praise',
};

/** Stores a message and e-mails it to the app team, both once however often it arrives. */
export async function takeFeedback(
  ctx: Context,
  message: Message,
  sender: Account | null,
  address: string,
): Promise<void> {
  await ctx.throttle([
    sender
      ? { name: 'feedback-account', key: sender.id, tries: 30, seconds: 900 }
      : { name: 'feedback-address', key: address, tries: 30, seconds: 900 },
  ]);
  await ctx.transaction(async () => {
    const stored = await ctx.db
      .insert(feedback)
      .values({ ...message, userId: sender?.id, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning({ id: feedback.id });
    if (stored.length === 0) return;
    const heading = message.category ? HEADINGS[message.category] : 'A message';
    const from = sender ? sender.email + (sender.emailVerified ? '' : ' (not verified)') : 'A guest';
    await queueMail(ctx, {
      to: ctx.config.brand.feedbackEmail,
      replyTo: sender?.email,
      language: 'en',
      subject: `App feedback: ${heading}`,
      heading,
      paragraphs: [message.text],
      rows: [{ label: 'From', value: from }],
    });
  });
}
