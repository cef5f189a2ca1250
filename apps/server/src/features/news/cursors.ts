import { eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { pollCursors } from './tables.ts';

type Poll = typeof pollCursors.$inferSelect.name;

export async function readCursor(ctx: Context, name: Poll): Promise<string | undefined> {
  const [row] = await ctx.db.select().from(pollCursors).where(eq(pollCursors.name, name));
  return row?.cursor;
}

export async function saveCursor(ctx: Context, name: Poll, cursor: string): Promise<void> {
  await ctx.db
    .insert(pollCursors)
    .values({ name, cursor })
    .onConflictDoUpdate({ target: pollCursors.name, set: { cursor } });
}
