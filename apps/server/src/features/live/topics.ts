import type { Context } from '../../infra/context.ts';

export const accountTopic = (userId: string): string => `account:${userId}`;
export const flightTopic = (flightId: string): string => `flight:${flightId}`;

/** Has these accounts' open apps sync, on whichever server they are. Inside a transaction, once it commits. */
export function tellAccounts(ctx: Context, userIds: string[]): Promise<void> {
  return ctx.bus.publish([...new Set(userIds)].map(accountTopic));
}
