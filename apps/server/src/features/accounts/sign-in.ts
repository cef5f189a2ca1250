import type { Language } from '@airline/domain/language';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { fieldProblem, Problem } from '../../infra/http/problem.ts';
import { sendSecret } from './email-secrets.ts';
import { limits } from './limits.ts';
import { hashPassword, passwordMatches } from './password-hashing.ts';
import { startSession, type Tokens } from './sessions.ts';
import { users } from './tables.ts';

interface Credentials {
  email: string;
  password: string;
}

interface NewAccount extends Credentials {
  firstName: string;
  lastName: string;
  language: Language;
}

export function emailTaken(): Problem {
  return fieldProblem(409, 'email', 'email_taken', 'An account has that e-mail address.');
}

export async function signUp(
  ctx: Context,
  { password, ...details }: NewAccount,
  address: string,
): Promise<Tokens> {
  await ctx.throttle(limits.signUp(address));
  const passwordHash = await hashPassword(password);
  return ctx.transaction(async () => {
    const [user] = await ctx.db
      .insert(users)
      .values({ ...details, passwordHash, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw emailTaken();
    await sendSecret(ctx, 'verify', user.id);
    return startSession(ctx, user);
  });
}

export async function signIn(
  ctx: Context,
  { email, password }: Credentials,
  address: string,
): Promise<Tokens> {
  const refusal = (): Problem =>
    new Problem(401, 'invalid_credentials', 'The e-mail address or the password is wrong.');
  const { forgive } = await ctx.throttle(limits.signIn(email, address));
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (!(await passwordMatches(password, user?.passwordHash)) || !user) throw refusal();
  await forgive();
  return ctx.transaction(async () => {
    // A password that changed while it was being checked must not leave a sign-in behind.
    const [unchanged] = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchanged) throw refusal();
    return startSession(ctx, user);
  });
}
