import { DAY, HOUR } from '@airline/domain/time';
import { and, eq, gt } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../../infra/context.ts';
import type { Queue } from '../../infra/jobs.ts';
import { accountMail } from './account-mails.ts';
import { deliverMail, MAIL_RETRIES } from './queue-mail.ts';
import { fingerprint, newSecret } from './secrets.ts';
import { emailSecrets, users, type User } from './tables.ts';

type Purpose = (typeof emailSecrets.$inferSelect)['purpose'];

const LIFE: Record<Purpose, number> = { verify: DAY, reset: HOUR };

/** The job makes the secret, so that it is never written to the queue. */
export const secretQueue: Queue<{ purpose: Purpose; userId: string }> = {
  name: 'account-secrets',
  ...MAIL_RETRIES,
};

export function sendSecret(ctx: Context, purpose: Purpose, userId: string): Promise<void> {
  return ctx.jobs.send(secretQueue, { purpose, userId });
}

/** A short code means something only beside its account. */
export function codeSecret(userId: string, code: string): string {
  return `${userId}:${code}`;
}

async function keep(ctx: Context, purpose: Purpose, { id, email }: User, secret: string): Promise<void> {
  const expiresAt = ctx.clock.now() + LIFE[purpose];
  await ctx.db
    .insert(emailSecrets)
    .values({ hash: fingerprint(secret), userId: id, purpose, email, expiresAt });
}

export async function mailSecret(ctx: Context, purpose: Purpose, userId: string): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
  if (!user) return;
  if (purpose === 'reset') {
    const token = newSecret();
    await keep(ctx, purpose, user, token);
    await deliverMail(ctx, accountMail(ctx, purpose, user, `/reset-password?token=${token}`));
  } else if (user.emailVerifiedAt === null) {
    const code = String(randomInt(10_000_000, 100_000_000));
    // Only the newest code works, since each one more would be one more to guess.
    await forgetSecrets(ctx, purpose, userId);
    await keep(ctx, purpose, user, codeSecret(userId, code));
    await deliverMail(ctx, { ...accountMail(ctx, purpose, user, `/verify-email?code=${code}`), code });
  }
}

/** The account whose present address was sent this secret. Inside a transaction, that account is locked. */
export async function holderOf(ctx: Context, purpose: Purpose, secret: string): Promise<User | undefined> {
  const [found] = await ctx.db
    .select({ user: users })
    .from(emailSecrets)
    .innerJoin(users, and(eq(users.id, emailSecrets.userId), eq(users.email, emailSecrets.email)))
    .where(
      and(
        eq(emailSecrets.hash, fingerprint(secret)),
        eq(emailSecrets.purpose, purpose),
        gt(emailSecrets.expiresAt, ctx.clock.now()),
      ),
    )
    .for('update');
  return found?.user;
}

export async function forgetSecrets(ctx: Context, purpose: Purpose, userId: string): Promise<void> {
  await ctx.db
    .delete(emailSecrets)
    .where(and(eq(emailSecrets.userId, userId), eq(emailSecrets.purpose, purpose)));
}
