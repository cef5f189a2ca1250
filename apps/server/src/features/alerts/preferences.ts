import { ALERT_TYPES, type AlertType } from '@airline/domain/alert';
import { eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { users } from '../accounts/index.ts';
import { tellAccounts } from '../live/index.ts';
import { alertSettings } from './tables.ts';

export interface Preferences {
  pushEnabled: boolean;
  muted: AlertType[];
}

export async function readPreferences(ctx: Context, userId: string): Promise<Preferences> {
  const [row] = await ctx.db
    .select({ pushEnabled: users.pushEnabled, muted: alertSettings.muted })
    .from(users)
    .leftJoin(alertSettings, eq(alertSettings.userId, users.id))
    .where(eq(users.id, userId));
  return { pushEnabled: row?.pushEnabled ?? false, muted: row?.muted ?? [] };
}

export function savePreferences(ctx: Context, userId: string, given: Preferences): Promise<Preferences> {
  const { pushEnabled } = given;
  const muted = ALERT_TYPES.filter((type) => given.muted.includes(type));
  return ctx.transaction(async () => {
    await ctx.db.update(users).set({ pushEnabled }).where(eq(users.id, userId));
    await ctx.db
      .insert(alertSettings)
      .values({ userId, muted })
      .onConflictDoUpdate({ target: alertSettings.userId, set: { muted } });
    await tellAccounts(ctx, [userId]);
    return { pushEnabled, muted };
  });
}
