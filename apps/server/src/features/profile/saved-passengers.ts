import { passengerTypeOn } from '@airline/domain/ages';
import { birthDateError, MAX_SAVED_PASSENGERS } from '@airline/domain/saved-passengers';
import { localDate, utcTime, type CalendarDate } from '@airline/domain/time';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import { sqlState } from '../../infra/database/database.ts';
import { fieldProblem, notFound, Problem } from '../../infra/http/problem.ts';
import { users } from '../accounts/index.ts';
import type { PassengerDetails, SavedPassenger } from './schemas.ts';
import { savedPassengers as saved } from './tables.ts';

const UNIQUE_VIOLATION = '23505';

function today({ clock }: Context): CalendarDate {
  return localDate(utcTime(clock.now()));
}

function shown(ctx: Context, row: typeof saved.$inferSelect | undefined): SavedPassenger {
  if (!row) throw notFound('saved passenger');
  const { userId, ...passenger } = row;
  return { ...passenger, type: passengerTypeOn(row.dateOfBirth, today(ctx), ctx.config.policy.ages) };
}

function checkBirthDate(ctx: Context, { dateOfBirth }: PassengerDetails): void {
  const code = birthDateError(dateOfBirth, today(ctx));
  if (code) throw fieldProblem(400, 'dateOfBirth', code, 'The date of birth must be between 1900 and today.');
}

function owned(userId: string, id: string): SQL | undefined {
  return and(eq(saved.userId, userId), eq(saved.id, id));
}

export async function listPassengers(ctx: Context, userId: string): Promise<SavedPassenger[]> {
  const rows = await ctx.db
    .select()
    .from(saved)
    .where(eq(saved.userId, userId))
    .orderBy(saved.dateOfBirth, saved.firstName);
  return rows.map((row) => shown(ctx, row));
}

/** Saving the same person again keeps one entry, so a retry or a second booking adds nothing. */
export function addPassenger(
  ctx: Context,
  userId: string,
  details: PassengerDetails,
): Promise<SavedPassenger> {
  checkBirthDate(ctx, details);
  return ctx.transaction(async () => {
    await ctx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    const [row] = await ctx.db
      .insert(saved)
      .values({ userId, ...details })
      .onConflictDoUpdate({
        target: [saved.userId, saved.firstName, saved.lastName, saved.dateOfBirth],
        set: details,
      })
      .returning();
    const all = await ctx.db.select({ id: saved.id }).from(saved).where(eq(saved.userId, userId));
    if (all.length > MAX_SAVED_PASSENGERS) {
      throw new Problem(
        409,
        'too_many_saved',
        `An account can save ${MAX_SAVED_PASSENGERS} passengers at most.`,
      );
    }
    return shown(ctx, row);
  });
}

export async function changePassenger(
  ctx: Context,
  userId: string,
  id: string,
  details: PassengerDetails,
): Promise<SavedPassenger> {
  checkBirthDate(ctx, details);
  try {
    const [row] = await ctx.db.update(saved).set(details).where(owned(userId, id)).returning();
    return shown(ctx, row);
  } catch (error) {
    if (sqlState(error) !== UNIQUE_VIOLATION) throw error;
    throw new Problem(409, 'already_saved', 'A saved passenger has that name and date of birth.');
  }
}

export async function removePassenger(ctx: Context, userId: string, id: string): Promise<void> {
  const removed = await ctx.db.delete(saved).where(owned(userId, id)).returning({ id: saved.id });
  if (removed.length === 0) throw notFound('saved passenger');
}
