import { eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { sqlState } from '../../infra/database/database.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { fieldProblem } from '../../infra/http/problem.ts';
import { accountMail } from './account-mails.ts';
import { codeSecret, forgetSecrets, holderOf, sendSecret } from './email-secrets.ts';
import { limits } from './limits.ts';
import { confirmPassword } from './passwords.ts';
import { queueMail } from './queue-mail.ts';
import { emailTaken } from './sign-in.ts';
import { users } from './tables.ts';

const UNIQUE_VIOLATION = '23505';

export async function resendVerification(ctx: Context, account: Account): Promise<void> {
  await ctx.throttle(limits.verificationMail(account.id));
  await sendSecret(ctx, 'verify', account.id);
}

/**
 * A verified address unlocks the bookings that name it. So the code works only for the signed-in account: otherwise
 * a stranger could sign up with someone's address and wait for them to follow the link.
 */
export async function verifyEmail(ctx: Context, account: Account, code: string): Promise<void> {
  if (account.emailVerified) return;
  await ctx.throttle(limits.verificationCode(account.email));
  await ctx.transaction(async () => {
    if (!(await holderOf(ctx, 'verify', codeSecret(account.id, code)))) {
      throw fieldProblem(400, 'code', 'code_wrong', 'The code is wrong or has expired.');
    }
    await ctx.db.update(users).set({ emailVerifiedAt: ctx.clock.now() }).where(eq(users.id, account.id));
    await forgetSecrets(ctx, 'verify', account.id);
  });
}

export async function changeEmail(
  ctx: Context,
  account: Account,
  email: string,
  password: string,
): Promise<void> {
  const user = await confirmPassword(ctx, account, password);
  if (email === user.email) return;
  await ctx.throttle(limits.verificationMail(user.id));
  try {
    await ctx.transaction(async () => {
      await ctx.db.update(users).set({ email, emailVerifiedAt: null }).where(eq(users.id, user.id));
      await sendSecret(ctx, 'verify', user.id);
      if (user.emailVerifiedAt !== null) await queueMail(ctx, accountMail(ctx, 'emailChanged', user));
    });
  } catch (error) {
    throw sqlState(error) === UNIQUE_VIOLATION ? emailTaken() : error;
  }
}
