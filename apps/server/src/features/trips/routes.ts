import { parseBookingRef } from '@airline/domain/booking-reference';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { knownEtag } from '../../infra/http/etag.ts';
import { typed } from '../../infra/http/validation.ts';
import { refreshBooking } from '../bookings/index.ts';
import { addBooking } from './add-booking.ts';
import { removeTrip } from './link-trip.ts';
import { getTrip, tripLister } from './read-trips.ts';
import { tripParams, tripSchema } from './schemas.ts';

const tags = ['Trips'];

export function tripRoutes(app: Api, ctx: Context): void {
  const lists = [
    ['/v1/trips', 'upcoming', 'The upcoming trips, soonest first, with an ETag.'],
    ['/v1/archive', 'archived', 'The trips that ended over a day ago, newest first, with an ETag.'],
  ] as const;
  for (const [url, list, summary] of lists) {
    const read = tripLister(ctx, list);
    const response = {
      200: z.object({ trips: z.array(tripSchema) }),
      304: z.undefined().describe('Unchanged.'),
    };
    app.get(url, { schema: { tags, summary, response } }, async (request, reply) => {
      const { etag, json } = await read(request.account, knownEtag(request));
      reply.header('etag', etag);
      if (json === null) return reply.code(304).send();
      // It is JSON already, and Fastify sends a string as it stands.
      return reply.type('application/json; charset=utf-8').send(json as never);
    });
  }

  app.post(
    '/v1/trips',
    {
      schema: {
        tags,
        summary: 'Adds a booking that was made elsewhere.',
        description: 'Refused with `booking_not_found`, `name_mismatch` or `already_added`.',
        body: z.object({
          bookingRef: typed(40, 'booking_ref_invalid', parseBookingRef),
          lastName: z.string().trim().min(1, 'required').max(100),
        }),
        response: { 201: tripSchema },
      },
    },
    async ({ account, ip, body }, reply) => {
      const tripId = await addBooking(ctx, { userId: account.id, address: ip, ...body });
      return reply.code(201).send((await getTrip(ctx, account, tripId)).trip);
    },
  );

  app.get(
    '/v1/trips/:id',
    {
      schema: {
        tags,
        summary: 'One trip, upcoming or archived.',
        params: tripParams,
        response: { 200: tripSchema },
      },
    },
    async ({ account, params }) => (await getTrip(ctx, account, params.id)).trip,
  );

  app.post(
    '/v1/trips/:id/refresh',
    {
      schema: {
        tags,
        summary: 'Asks the airline for the trip afresh.',
        params: tripParams,
        response: { 200: tripSchema },
      },
    },
    async ({ account, params }) => {
      await refreshBooking(ctx, (await getTrip(ctx, account, params.id)).bookingId);
      return (await getTrip(ctx, account, params.id)).trip;
    },
  );

  app.delete(
    '/v1/trips/:id',
    {
      schema: {
        tags,
        summary: 'Removes a trip from the account. The booking stays.',
        params: tripParams,
        response: { 204: z.undefined() },
      },
    },
    async ({ account, params }, reply) => {
      await removeTrip(ctx, account.id, params.id);
      return reply.code(204).send();
    },
  );
}
