import { randomUUID } from 'node:crypto';
import { MailError, type Mail } from '../../adapters/mail/index.ts';
import type { Context } from '../../infra/context.ts';
import type { Queue } from '../../infra/jobs.ts';

/** Tried for a day, which outlasts a mail server's bad night. */
export const MAIL_RETRIES = { retryLimit: 100 };

export const mailQueue: Queue<Mail> = { name: 'mail', ...MAIL_RETRIES };

/** Sends an e-mail from a job, with retries. Inside a transaction it goes only if that commits. */
export function queueMail(ctx: Context, mail: Mail): Promise<void> {
  return ctx.jobs.send(mailQueue, { id: randomUUID(), ...mail });
}

/** For use in a job: it throws only where another try could help. */
export async function deliverMail(ctx: Context, mail: Mail): Promise<void> {
  try {
    await ctx.mailer.send(mail);
  } catch (err) {
    if (!(err instanceof MailError && err.permanent)) throw err;
    ctx.log.warn({ err }, 'An e-mail was dropped, since its recipient was refused.');
  }
}
