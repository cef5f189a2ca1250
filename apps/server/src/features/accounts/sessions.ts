import { DAY, SECOND } from '@airline/domain/time';
import { and, eq, gt, inArray, isNull, lt, ne, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../infra/context.ts';
import { accessTokenSigner } from './access-tokens.ts';
import { fingerprint, newSecret } from './secrets.ts';
import { ACCESS_TOKEN_LIFE } from './signing-keys.ts';
import { refreshTokens, sessions, users, type User } from './tables.ts';

/** Many people fly once a year, and browsers keep a cookie for 400 days at most. */
export const SESSION_IDLE_LIFE = 400 * DAY;
const SPENT_TOKENS_KEPT = 90 * DAY;

export interface Tokens {
  access_token: string;
  refresh_token: string;
  token_type: 'Bearer';
  expires_in: number;
}

/** The bus topic that is published when a sign-in ends, for connections that outlive their request. */
export function sessionTopic(sessionId: string): string {
  return `session:${sessionId}`;
}

async function issueTokens(
  ctx: Context,
  sub: string,
  sessionId: string,
  generation: number,
): Promise<Tokens> {
  const refreshToken = newSecret();
  await ctx.db.insert(refreshTokens).values({ hash: fingerprint(refreshToken), sessionId, generation });
  const sign = await accessTokenSigner(ctx);
  return {
    access_token: sign({ sub, sid: sessionId }),
    refresh_token: refreshToken,
    token_type: 'Bearer',
    expires_in: ACCESS_TOKEN_LIFE / SECOND,
  };
}

export function startSession(ctx: Context, user: Pick<User, 'id' | 'authSubject'>): Promise<Tokens> {
  const [id, now] = [randomUUID(), ctx.clock.now()];
  return ctx.transaction(async () => {
    await ctx.db.insert(sessions).values({ id, userId: user.id, createdAt: now, refreshedAt: now });
    return issueTokens(ctx, user.authSubject, id, 0);
  });
}

async function endSessions(ctx: Context, which: SQL | undefined): Promise<void> {
  const ended = await ctx.db.delete(sessions).where(which).returning({ id: sessions.id });
  await ctx.bus.publish(ended.map(({ id }) => sessionTopic(id)));
}

export function endSession(ctx: Context, sessionId: string): Promise<void> {
  return endSessions(ctx, eq(sessions.id, sessionId));
}

export function endSessionOfToken(ctx: Context, refreshToken: string): Promise<void> {
  const owner = ctx.db
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, fingerprint(refreshToken)));
  return endSessions(ctx, inArray(sessions.id, owner));
}

export function endSessionsOfUser(ctx: Context, userId: string, except?: string): Promise<void> {
  return endSessions(ctx, and(eq(sessions.userId, userId), except ? ne(sessions.id, except) : undefined));
}

/**
 * Trades a refresh token for the next generation's, or gives null. The live token's parent works again, because a
 * phone can lose the reply and then fly for ten hours. An older one was copied, so it ends the sign-in.
 */
export function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens | null> {
  const { db } = ctx;
  const now = ctx.clock.now();
  return ctx.transaction(async () => {
    const [found] = await db
      .select({
        id: sessions.id,
        live: sessions.generation,
        shown: refreshTokens.generation,
        sub: users.authSubject,
      })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(refreshTokens.hash, fingerprint(refreshToken)),
          gt(sessions.refreshedAt, now - SESSION_IDLE_LIFE),
        ),
      )
      .for('update', { of: sessions });
    if (!found) return null;
    const { id, live, shown, sub } = found;
    if (shown < live - 1) {
      ctx.log.warn({ sessionId: id }, 'A spent refresh token came back, so its sign-in was ended.');
      await endSession(ctx, id);
      return null;
    }
    await db
      .update(sessions)
      .set({ generation: shown + 1, refreshedAt: now })
      .where(eq(sessions.id, id));
    await db
      .update(refreshTokens)
      .set({ spentAt: now })
      .where(
        and(
          eq(refreshTokens.sessionId, id),
          lt(refreshTokens.generation, shown),
          isNull(refreshTokens.spentAt),
        ),
      );
    return issueTokens(ctx, sub, id, shown + 1);
  });
}

export async function forgetOldSessions({ db, clock }: Context): Promise<void> {
  await db.delete(sessions).where(lt(sessions.refreshedAt, clock.now() - SESSION_IDLE_LIFE));
  await db.delete(refreshTokens).where(lt(refreshTokens.spentAt, clock.now() - SPENT_TOKENS_KEPT));
}
