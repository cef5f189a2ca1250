import { randomUUID } from 'node:crypto';
import type { Booking } from '@airline/airline-contract/bookings';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { Hold, HoldRequest } from '@airline/airline-contract/holds';
import { instantOf, MINUTE, utcTime } from '@airline/domain/time';
import { getBooking, occupy, saveBooking } from '../bookings/bookings-table.ts';
import { issuePass } from '../bookings/check-in.ts';
import { releaseInventory } from '../cabins/inventory.ts';
import type { Sandbox } from '../sandbox.ts';
import { quote } from './quote.ts';

type StoredHold = Hold & { request: HoldRequest | null; paymentId?: string | null };

function findHold({ db, now }: Sandbox, id: string): StoredHold | undefined {
  const [hold] = db.documents<StoredHold>('SELECT doc FROM holds WHERE id = ?', id);
  return hold?.status === 'held' && instantOf(hold.expiresAt) <= now ? { ...hold, status: 'expired' } : hold;
}

export function getHold(sandbox: Sandbox, id: string): StoredHold {
  const hold = findHold(sandbox, id);
  if (!hold) throw new AirlineRefusal('not_found', 'There is no such hold.');
  return hold;
}

function saveHold({ db }: Sandbox, hold: StoredHold): StoredHold {
  db.run('INSERT OR REPLACE INTO holds VALUES (?, ?)', hold.id, JSON.stringify(hold));
  return hold;
}

export function placeHold(sandbox: Sandbox, id: string, request: HoldRequest): Hold {
  const known = findHold(sandbox, id);
  if (known) return known;
  const { booking, ...price } = quote(sandbox, request);
  const until = sandbox.now + sandbox.config.policy.holdMinutes * MINUTE;
  const asked = booking.services.filter((item) =>
    price.lines.some((line) => line.seatCode === item.seatCode && line.passengerId === item.passengerId),
  );
  occupy(sandbox, { ...booking, services: asked }, id, until, request.kind === 'booking');
  return saveHold(sandbox, {
    id,
    status: 'held',
    expiresAt: utcTime(until),
    ...price,
    currency: booking.currency,
    bookingId: null,
    request,
  });
}

export function releaseHold(sandbox: Sandbox, id: string): Hold {
  const unknown = {
    id,
    expiresAt: utcTime(sandbox.now),
    lines: [],
    totalMinor: 0,
    currency: sandbox.config.currency,
    bookingId: null,
  };
  const known = findHold(sandbox, id);
  if (known?.status === 'booked') return known;
  releaseInventory(sandbox, id);
  return saveHold(sandbox, { ...(known ?? unknown), status: 'released', request: null });
}

/** A request's passenger ids last for that request alone. */
function withOwnIds(booking: Booking): Booking {
  const ids = new Map(booking.passengers.map(({ id }) => [id, randomUUID()]));
  const renamed = <Item extends { passengerId: string }>(item: Item): Item => ({
    ...item,
    passengerId: ids.get(item.passengerId) ?? '',
  });
  const passengers = booking.passengers.map((each) => ({
    ...each,
    id: ids.get(each.id) ?? '',
    lapOf: ids.get(each.lapOf ?? '') ?? null,
  }));
  return {
    ...booking,
    passengers,
    services: booking.services.map(renamed),
    tickets: booking.tickets.map(renamed),
  };
}

/** A lost hold is returned and not thrown, so that its release is kept. */
export function bookHold(
  sandbox: Sandbox,
  hold: StoredHold,
  paymentId: string | null,
): Booking | AirlineRefusal {
  if (hold.bookingId) return getBooking(sandbox, hold.bookingId);
  const lost = new AirlineRefusal('hold_lost', 'What was held can no longer be had.');
  if (!hold.request) return lost;
  releaseInventory(sandbox, hold.id);
  let booking: Booking;
  try {
    ({ booking } = quote(sandbox, hold.request));
  } catch (error) {
    if (!(error instanceof AirlineRefusal)) throw error;
    releaseHold(sandbox, hold.id);
    return lost;
  }
  for (const { segmentId, passengerId } of booking.boardingPasses.filter(
    ({ status }) => status === 'valid',
  )) {
    const segment = booking.segments.find(({ id }) => id === segmentId);
    if (segment) issuePass(sandbox, booking, segment, passengerId);
  }
  const saved = saveBooking(sandbox, hold.request.kind === 'booking' ? withOwnIds(booking) : booking);
  saveHold(sandbox, { ...hold, status: 'booked', bookingId: saved.id, paymentId });
  return saved;
}
