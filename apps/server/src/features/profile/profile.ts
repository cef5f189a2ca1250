import { utcTime } from '@airline/domain/time';
import { eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { notFound } from '../../infra/http/problem.ts';
import { users } from '../accounts/index.ts';
import type { Profile, ProfileChanges } from './schemas.ts';

export async function getProfile({ db }: Context, userId: string): Promise<Profile> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw notFound('account');
  const { id, email, firstName, lastName, phone, language, pushEnabled } = user;
  const emailVerified = user.emailVerifiedAt !== null;
  return {
    id,
    email,
    emailVerified,
    firstName,
    lastName,
    phone,
    language,
    pushEnabled,
    createdAt: utcTime(user.createdAt),
  };
}

export async function changeProfile(ctx: Context, userId: string, changes: ProfileChanges): Promise<Profile> {
  if (Object.keys(changes).length > 0) await ctx.db.update(users).set(changes).where(eq(users.id, userId));
  return getProfile(ctx, userId);
}
