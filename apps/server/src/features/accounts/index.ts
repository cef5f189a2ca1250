import { utcTime } from '@airline/domain/time';
import { eq, lt } from 'drizzle-orm';
import type { Context, Feature } from '../../infra/context.ts';
import { accountRoutes } from './account-routes.ts';
import { authenticator } from './authenticate.ts';
import { refuseDemoAccountWhenLive } from './demo-account.ts';
import { mailSecret, secretQueue } from './email-secrets.ts';
import { deliverMail, mailQueue } from './queue-mail.ts';
import { sessionRoutes } from './session-routes.ts';
import { forgetOldSessions } from './sessions.ts';
import { ensureSigningKey } from './signing-keys.ts';
import { emailSecrets, sessions, signingKeys } from './tables.ts';

export { accessTokenSigner } from './access-tokens.ts';
export { ensureDemoAccount } from './demo-account.ts';
export { emailField, nameField, phoneField } from './fields.ts';
export { queueMail } from './queue-mail.ts';
export { sessionTopic } from './sessions.ts';
export { rotateSigningKey } from './signing-keys.ts';
export { sessions, users, type User } from './tables.ts';

async function forgetExpired(ctx: Context): Promise<void> {
  await forgetOldSessions(ctx);
  await ctx.db.delete(emailSecrets).where(lt(emailSecrets.expiresAt, ctx.clock.now()));
  await ctx.db.delete(signingKeys).where(lt(signingKeys.validUntil, Date.now()));
}

export const accountsFeature: Feature = async (app, ctx) => {
  app.authenticateWith(authenticator(ctx));
  await sessionRoutes(app, ctx);
  accountRoutes(app, ctx);
  ctx.jobs.work(mailQueue, (mail) => deliverMail(ctx, mail));
  ctx.jobs.work(secretQueue, ({ purpose, userId }) => mailSecret(ctx, purpose, userId));
  ctx.jobs.every('forget-expired-secrets', 3600, () => forgetExpired(ctx));
  ctx.hooks.starting.on(() => refuseDemoAccountWhenLive(ctx));
  ctx.hooks.starting.on(() => ensureSigningKey(ctx));
  ctx.hooks.stopped.on(() => ctx.mailer.close());
  ctx.hooks.exportingAccount.on(async ({ id }) => {
    const rows = await ctx.db.select().from(sessions).where(eq(sessions.userId, id));
    return {
      signIns: rows.map((row) => ({
        startedAt: utcTime(row.createdAt),
        lastUsedAt: utcTime(row.refreshedAt),
      })),
    };
  });
};
