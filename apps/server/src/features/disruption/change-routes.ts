import { amountMinor, calendarDate, id } from '@airline/airline-contract/basics';
import { cancellationQuote } from '@airline/airline-contract/bookings';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import type { Account } from '../../infra/http/authentication.ts';
import { requireOffered } from '../airline/index.ts';
import { saveBooking } from '../bookings/index.ts';
import { renderFlight } from '../flights/index.ts';
import { getTrip, getVerifiedTrip, tripParams, tripSchema } from '../trips/index.ts';
import { requestId } from './request-id.ts';
import { alternativeSchema } from './schemas.ts';

const tags = ['Changes'];

export function changeRoutes(app: Api, ctx: Context): void {
  async function changeableBooking(account: Account, tripId: string): Promise<string> {
    const { bookingId } = await getVerifiedTrip(ctx, account, tripId);
    requireOffered(ctx, 'rebooking', 'changes');
    return bookingId;
  }

  app.get(
    '/v1/trips/:id/alternatives',
    {
      schema: {
        tags,
        summary: 'Other flights for a slice, with room for the whole party: on one date, or the next ones.',
        description: 'Take one with an order of kind `change`. After a disruption it costs nothing.',
        params: tripParams,
        querystring: z.object({ sliceId: id, date: calendarDate.optional() }),
        response: { 200: z.object({ alternatives: z.array(alternativeSchema) }) },
      },
    },
    async ({ account, params, query }) => {
      const bookingId = await changeableBooking(account, params.id);
      const { alternatives } = await ctx.airline.getAlternatives({ params: { bookingId }, query });
      return {
        alternatives: alternatives.map((each) => ({
          ...each,
          flights: each.flights.map((flight) => renderFlight(ctx, flight)),
        })),
      };
    },
  );

  app.get(
    '/v1/trips/:id/cancellation-quote',
    {
      schema: {
        tags,
        summary: 'What would come back for giving up the flights that have not left, from one slice onward.',
        params: tripParams,
        querystring: z.object({ fromSliceId: id }),
        response: { 200: cancellationQuote },
      },
    },
    async ({ account, params, query }) =>
      ctx.airline.quoteCancellation({
        params: { bookingId: await changeableBooking(account, params.id) },
        query,
      }),
  );

  app.post(
    '/v1/trips/:id/cancellation',
    {
      schema: {
        tags,
        summary: 'Gives those flights up, and refunds the original payment.',
        description: 'Safe to repeat. Refused with `quote_changed` if the refund is no longer `refundMinor`.',
        params: tripParams,
        body: z.object({ fromSliceId: id, refundMinor: amountMinor }),
        response: { 200: tripSchema },
      },
    },
    async ({ account, params, body }) => {
      const bookingId = await changeableBooking(account, params.id);
      const cancellationId = requestId('cancellation', bookingId, body.fromSliceId);
      await saveBooking(
        ctx,
        await ctx.airline.cancelBooking({ params: { bookingId, cancellationId }, body }),
      );
      return (await getTrip(ctx, account, params.id)).trip;
    },
  );
}
