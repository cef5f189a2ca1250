import { lastNameMatches } from '@airline/domain/names';
import type { Context } from '../../infra/context.ts';
import { fieldProblem } from '../../infra/http/problem.ts';
import { linkTrip } from './link-trip.ts';

interface Attempt {
  userId: string;
  address: string;
  bookingRef: string;
  lastName: string;
}

/** Finds a booking by its reference and any passenger's last name, and gives the new trip's id. */
export async function addBooking(
  ctx: Context,
  { userId, address, bookingRef, lastName }: Attempt,
): Promise<string> {
  // Only misses count. An address may be a whole airport's Wi-Fi, and a stranger can shut a reference for minutes at most.
  const { forgive } = await ctx.throttle([
    { name: 'add-booking-account', key: userId, tries: 10, seconds: 900 },
    { name: 'add-booking-address', key: address, tries: 300, seconds: 300 },
    { name: 'add-booking-reference', key: bookingRef, tries: 20, seconds: 300 },
  ]);
  const { bookings } = await ctx.airline
    .findBookings({ query: { bookingRef } })
    .catch(async (error: unknown) => {
      await forgive();
      throw error;
    });
  if (bookings.length === 0)
    throw fieldProblem(404, 'bookingRef', 'booking_not_found', 'No booking has that reference.');
  const booking = bookings.find(({ passengers }) =>
    passengers.some((each) => lastNameMatches(lastName, each.lastName)),
  );
  if (!booking)
    throw fieldProblem(422, 'lastName', 'name_mismatch', 'No passenger on the booking has that last name.');
  await forgive();

  const { tripId, added } = await linkTrip(ctx, userId, booking, 'added');
  if (!added) throw fieldProblem(409, 'bookingRef', 'already_added', 'That booking is already added.');
  return tripId;
}
