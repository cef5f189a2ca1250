import { eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { accountMail } from './account-mails.ts';
import { confirmPassword } from './passwords.ts';
import { queueMail } from './queue-mail.ts';
import { endSessionsOfUser } from './sessions.ts';
import { users } from './tables.ts';

/** Foreign keys do the rest: what is the account's own goes with it, and what the airline must keep is detached. */
export async function deleteAccount(ctx: Context, account: Account, password: string): Promise<void> {
  const user = await confirmPassword(ctx, account, password);
  await ctx.transaction(async () => {
    await endSessionsOfUser(ctx, user.id);
    await ctx.hooks.deletingAccount.emit({ id: user.id });
    await ctx.db.delete(users).where(eq(users.id, user.id));
    if (user.emailVerifiedAt !== null) await queueMail(ctx, accountMail(ctx, 'deleted', user));
  });
}
