import { hash, randomInt } from 'node:crypto';
import { MINUTE } from '@airline/domain/time';
import { TRIP_CODE_DIGITS, TRIP_CODE_MINUTES } from '@airline/domain/trip-code';
import { and, eq, gt, sql } from 'drizzle-orm';
import { MailError } from '../../adapters/mail/index.ts';
import type { Context } from '../../infra/context.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { fieldProblem, Problem } from '../../infra/http/problem.ts';
import { loadItineraries } from '../bookings/index.ts';
import { alterTrip, type OwnedTrip } from '../trips/index.ts';
import { codeMail } from './mails.ts';
import { tripCodes } from './tables.ts';

const TRIES_PER_CODE = 5;

const hashOf = (tripId: string, code: string): string => hash('sha256', `${tripId} ${code}`);

/** Enough for the booker to know the mailbox, and too little for a stranger to learn it. */
function masked(email: string): string {
  const domain = email.slice(email.lastIndexOf('@') + 1);
  return `${email.charAt(0)}•••@${domain.charAt(0)}•••${domain.slice(domain.lastIndexOf('.'))}`;
}

/** Mails a code to the booking's contact, and gives that address masked. It is sent at once, so no job ever holds it. */
export async function sendTripCode(
  ctx: Context,
  account: Account,
  { bookingId, trip }: OwnedTrip,
): Promise<string> {
  const contact = (await loadItineraries(ctx, [bookingId])).get(bookingId)?.contact;
  if (!contact) throw new Problem(409, 'no_contact', 'The booking has no e-mail address to send a code to.');
  // Guesses are bounded by these and the tries of each code. A stranger can shut a booking for a quarter of an hour at most.
  const { forgive } = await ctx.throttle([
    { name: 'trip-code-trip', key: `${account.id} ${bookingId}`, tries: 3, seconds: 900 },
    { name: 'trip-code-account', key: account.id, tries: 20, seconds: 86_400 },
    { name: 'trip-code-booking', key: bookingId, tries: 10, seconds: 900 },
  ]);

  const code = String(randomInt(10 ** TRIP_CODE_DIGITS)).padStart(TRIP_CODE_DIGITS, '0');
  const live = {
    codeHash: hashOf(trip.id, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: ctx.clock.now() + TRIP_CODE_MINUTES * MINUTE,
  };
  await ctx.db
    .insert(tripCodes)
    .values({ tripId: trip.id, ...live })
    .onConflictDoUpdate({ target: tripCodes.tripId, set: live });
  try {
    await ctx.mailer.send({
      to: contact.email,
      language: account.language,
      ...codeMail(trip, code, account.language),
    });
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    await forgive();
    ctx.log.warn({ err: error }, 'A code could not be mailed.');
    throw new Problem(503, 'mail_unavailable', 'The code could not be sent.');
  }
  return masked(contact.email);
}

/** A try is spent before the code is compared, so guesses sent side by side each count. */
export async function verifyTrip(
  ctx: Context,
  account: Account,
  { trip }: OwnedTrip,
  code: string,
): Promise<void> {
  if (trip.verified) return;
  const ofTrip = eq(tripCodes.tripId, trip.id);
  const [live] = await ctx.db
    .update(tripCodes)
    .set({ triesLeft: sql`${tripCodes.triesLeft} - 1` })
    .where(and(ofTrip, gt(tripCodes.triesLeft, 0), gt(tripCodes.expiresAt, ctx.clock.now())))
    .returning();
  if (!live)
    throw fieldProblem(
      422,
      'code',
      'code_expired',
      'The code has run out of time or tries. Ask for a new one.',
    );
  if (live.codeHash !== hashOf(trip.id, code))
    throw fieldProblem(422, 'code', 'code_wrong', 'That is not the code.');
  await ctx.transaction(async () => {
    await ctx.db.delete(tripCodes).where(ofTrip);
    await alterTrip(ctx, account.id, trip.id, { proven: true });
  });
}
