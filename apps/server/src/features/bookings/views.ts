import { hash } from 'node:crypto';
import type { Booking } from '@airline/airline-contract/bookings';
import { version } from '@airline/config/version';
import { instantOf, utcTime } from '@airline/domain/time';
import { completesAt, shownSegments, type Itinerary } from '@airline/domain/trip';
import type { Context } from '../../infra/context.ts';
import { withoutPersonalDetails, type RenderContext } from './render-itinerary.ts';

export interface RenderedBooking {
  booking: Booking;
  itinerary: Itinerary;
}

const viewKeys = new WeakMap<RenderContext, string>();

/** Views rendered by another release, or under another configuration, have another key and are rendered again. */
export function viewKey(ctx: RenderContext): string {
  const key =
    viewKeys.get(ctx) ??
    hash(
      'sha256',
      JSON.stringify([version, ctx.config.policy, ctx.config.airports, ctx.settings.PUBLIC_URL]),
    ).slice(0, 12);
  viewKeys.set(ctx, key);
  return key;
}

function statusOf({ booking, itinerary }: RenderedBooking): Booking['status'] {
  const cancelled = itinerary.segments.filter((segment) => segment.flightStatus === 'cancelled');
  if (cancelled.length === itinerary.segments.length) return 'cancelled';
  return cancelled.length > 0 ? 'changed' : booking.status;
}

/** Writes all that is derived from bookings and their flights. The caller holds the bookings' locks. */
export async function writeViews(ctx: Context, rendered: RenderedBooking[]): Promise<void> {
  if (rendered.length === 0) return;
  const rows = rendered.map((each) => {
    const shown = shownSegments(each.itinerary);
    const flights = shown.length > 0 ? shown : each.itinerary.formerSegments;
    return {
      id: each.booking.id,
      version: each.booking.version,
      status: statusOf(each),
      contact_email: each.booking.contact?.email.trim().toLowerCase(),
      departs_at: utcTime(Math.min(...flights.map((flight) => instantOf(flight.schedDep)))),
      completes_at: utcTime(completesAt(flights)),
      verified_view: each.itinerary,
      open_view: withoutPersonalDetails(each.itinerary),
    };
  });
  await ctx.query({
    name: 'write-booking-views',
    text: `
      with given as (
        select * from json_to_recordset($1::json) as given(
          id text, version int, status text, contact_email text, departs_at timestamptz, completes_at timestamptz,
          verified_view json, open_view json)
      ), summaries as (
        update bookings set version = given.version, revision = revision + 1, status = given.status,
          contact_email = given.contact_email, departs_at = given.departs_at, completes_at = given.completes_at,
          updated_at = $2, view_key = $3
        from given where bookings.id = given.id and bookings.id = any($4::text[])
      )
      insert into booking_views (booking_id, verified, json)
      select id, true, verified_view::text from given union all select id, false, open_view::text from given
      on conflict (booking_id, verified) do update set json = excluded.json`,
    values: [JSON.stringify(rows), utcTime(ctx.clock.now()), viewKey(ctx), rows.map(({ id }) => id)],
  });
}
