import { eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { fieldProblem, Problem } from '../../infra/http/problem.ts';
import { accountMail } from './account-mails.ts';
import { forgetSecrets, holderOf, sendSecret } from './email-secrets.ts';
import { limits } from './limits.ts';
import { hashPassword, passwordMatches } from './password-hashing.ts';
import { queueMail } from './queue-mail.ts';
import { endSessionsOfUser, startSession, type Tokens } from './sessions.ts';
import { users, type User } from './tables.ts';

/** An unlocked phone is not proof enough for what would take the account from its owner. */
export async function confirmPassword(ctx: Context, account: Account, password: string): Promise<User> {
  const { forgive } = await ctx.throttle(limits.currentPassword(account.id));
  const [user] = await ctx.db.select().from(users).where(eq(users.id, account.id));
  if (!(await passwordMatches(password, user?.passwordHash)) || !user) {
    throw fieldProblem(403, 'password', 'wrong_password', 'The password is wrong.');
  }
  await forgive();
  return user;
}

async function setPassword(
  ctx: Context,
  user: User,
  passwordHash: string,
  keptSession?: string,
): Promise<void> {
  await ctx.db.update(users).set({ passwordHash }).where(eq(users.id, user.id));
  await forgetSecrets(ctx, 'reset', user.id);
  await endSessionsOfUser(ctx, user.id, keptSession);
  await queueMail(ctx, accountMail(ctx, 'passwordChanged', user));
}

export async function changePassword(
  ctx: Context,
  account: Account,
  password: string,
  newPassword: string,
): Promise<void> {
  const user = await confirmPassword(ctx, account, password);
  const passwordHash = await hashPassword(newPassword);
  await ctx.transaction(() => setPassword(ctx, user, passwordHash, account.sessionId));
}

export async function requestReset(ctx: Context, email: string, address: string): Promise<void> {
  await ctx.throttle(limits.resetMail(email, address));
  const [user] = await ctx.db.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (user) await sendSecret(ctx, 'reset', user.id);
}

/** The link also proves the address, which is how its owner takes back an account that another made with it. */
export async function resetPassword(ctx: Context, token: string, password: string): Promise<Tokens> {
  async function holder(): Promise<User> {
    const user = await holderOf(ctx, 'reset', token);
    if (!user) throw new Problem(400, 'link_expired', 'The link has expired or has been used.');
    return user;
  }
  // Checked first as well, so that a made-up link costs no hashing.
  await holder();
  const passwordHash = await hashPassword(password);
  return ctx.transaction(async () => {
    const user = await holder();
    await setPassword(ctx, user, passwordHash);
    const emailVerifiedAt = user.emailVerifiedAt ?? ctx.clock.now();
    await ctx.db.update(users).set({ emailVerifiedAt }).where(eq(users.id, user.id));
    return startSession(ctx, user);
  });
}
