import { utcTime } from '@airline/domain/time';
import type { Trip } from '@airline/domain/trip';
import { eq } from 'drizzle-orm';
import { batched } from '../../infra/batched.ts';
import type { Context } from '../../infra/context.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { notFound, Problem } from '../../infra/http/problem.ts';
import { renewViews, viewKey } from '../bookings/index.ts';
import { trips } from './tables.ts';

export type Reader = Pick<Account, 'id' | 'email' | 'emailVerified'>;

// In every statement below, $1 is now, $2 is the view key, and `reader` has the account's id and verified e-mail.
const READERS_TRIPS = `trips t join bookings b on b.id = t.booking_id where t.user_id = reader.id`;
const VERIFIED = `(t.proven or coalesce(b.contact_email = reader.email, false))`;

/** The trip's own fields, joined to the booking's stored view in place of its opening brace. */
const TRIP_JSON = `
  '{"id":"' || t.id || '","source":"' || t.source
  || '","status":"' || case when b.completes_at <= $1 then 'completed' else b.status end
  || '","autoCheckIn":' || t.auto_check_in
  || ',"lastSyncedAt":"' || to_char(b.updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') || '",'
  || (select substr(v.json, 2) from booking_views v where v.booking_id = b.id and v.verified = ${VERIFIED})`;

/**
 * The ETag is made from the very rows that the list is, in the same statement, so it cannot be stale.
 * The views are read only when it differs from the caller's.
 */
function listStatement(filter: string, order: string): string {
  return `
    select state.etag, state.outdated, case when state.etag = reader.etag then null else
      (select coalesce(string_agg(${TRIP_JSON}, ',' order by ${order}), '') from ${READERS_TRIPS} and ${filter}) end as trips
    from unnest($3::uuid[], $4::text[], $5::text[]) with ordinality as reader(id, email, etag, position),
    lateral (
      select coalesce(bool_or(b.view_key <> $2), false) as outdated,
        '"' || md5(coalesce(string_agg(t.id::text || b.revision || t.auto_check_in || ${VERIFIED}, '' order by t.id), '')) || '"' as etag
      from ${READERS_TRIPS} and ${filter}
    ) as state
    order by reader.position`;
}

const LISTS = {
  upcoming: listStatement('b.completes_at > $1', 'b.departs_at, t.id'),
  archived: listStatement('b.completes_at <= $1', 'b.departs_at desc, t.id'),
};

const ONE_TRIP = `
  select b.id as "bookingId", b.view_key <> $2 as outdated, ${TRIP_JSON} as trip
  from (select $3::uuid as id, $4::text as email) as reader, ${READERS_TRIPS} and t.id = $5`;

function verifiedEmail(reader: Reader): string | null {
  return reader.emailVerified ? reader.email : null;
}

async function renewViewsOf(ctx: Context, reader: Reader): Promise<void> {
  const links = await ctx.db
    .select({ bookingId: trips.bookingId })
    .from(trips)
    .where(eq(trips.userId, reader.id));
  await renewViews(
    ctx,
    links.map(({ bookingId }) => bookingId),
  );
}

export interface TripList {
  etag: string;
  /** `{"trips":[…]}`, or null when the caller's ETag is current. */
  json: string | null;
}

export function tripLister(
  ctx: Context,
  list: keyof typeof LISTS,
): (reader: Reader, etag: string | null) => Promise<TripList> {
  const load = batched(async (asks: { reader: Reader; etag: string | null }[]) => {
    const readers = asks.map(({ reader }) => reader);
    const { rows } = await ctx.query<{ etag: string; outdated: boolean; trips: string | null }>({
      name: `list-${list}-trips`,
      text: LISTS[list],
      values: [
        utcTime(ctx.clock.now()),
        viewKey(ctx),
        readers.map(({ id }) => id),
        readers.map(verifiedEmail),
        asks.map(({ etag }) => etag),
      ],
    });
    return rows;
  });
  return async (reader, etag) => {
    const ask = { reader, etag };
    let row = await load(ask);
    if (row.outdated) row = await renewViewsOf(ctx, reader).then(() => load(ask));
    return { etag: row.etag, json: row.trips === null ? null : `{"trips":[${row.trips}]}` };
  };
}

export interface OwnedTrip {
  bookingId: string;
  trip: Trip;
}

/** One of an account's trips as that account may see it, or 404. */
export async function getTrip(ctx: Context, reader: Reader, tripId: string): Promise<OwnedTrip> {
  const read = async (): Promise<{ bookingId: string; outdated: boolean; trip: string }> => {
    const values = [utcTime(ctx.clock.now()), viewKey(ctx), reader.id, verifiedEmail(reader), tripId];
    const [row] = (
      await ctx.query<Awaited<ReturnType<typeof read>>>({ name: 'read-trip', text: ONE_TRIP, values })
    ).rows;
    if (!row) throw notFound('trip');
    return row;
  };
  const first = await read();
  const { bookingId, trip } = first.outdated ? await renewViews(ctx, [first.bookingId]).then(read) : first;
  return { bookingId, trip: JSON.parse(trip) as Trip };
}

/** As `getTrip`, for what a photo of someone's pass must not be enough to do. */
export async function getVerifiedTrip(ctx: Context, reader: Reader, tripId: string): Promise<OwnedTrip> {
  const owned = await getTrip(ctx, reader, tripId);
  if (owned.trip.verified) return owned;
  throw new Problem(403, 'verification_required', "This needs a code that is sent to the booking's contact.");
}
