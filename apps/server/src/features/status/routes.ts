import { parseFlightNumber } from '@airline/domain/flight';
import { isCalendarDate } from '@airline/domain/time';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { sendUnlessKnown } from '../../infra/http/etag.ts';
import { fieldProblem } from '../../infra/http/problem.ts';
import { typed } from '../../infra/http/validation.ts';
import { flightSchema } from '../flights/index.ts';
import { findFlights, getFlight } from './find-flights.ts';
import { follow, listWatches, unfollow, type FlightWatch } from './watches.ts';

const tags = ['Flight status'];

const watchSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    flightNumber: z.string(),
    date: z.string(),
    origin: z.string(),
    flight: flightSchema,
  })
  .meta({ id: 'FlightWatch' }) satisfies z.ZodType<FlightWatch>;

export function statusRoutes(app: Api, ctx: Context): void {
  const flightNumber = typed(20, 'flight_number_invalid', (text) =>
    parseFlightNumber(text, ctx.config.brand.code),
  );
  const airport = typed(
    20,
    'airport_unknown',
    (text) => ctx.airports.find(text.trim().toUpperCase())?.code ?? null,
  );
  const date = typed(20, 'date_invalid', (text) =>
    /^[12]/.test(text.trim()) && isCalendarDate(text.trim()) ? text.trim() : null,
  );

  app.get(
    '/v1/flights',
    {
      config: { guests: true },
      schema: {
        tags,
        summary: "One day's flights with a number, or on a route, in order of departure.",
        querystring: z.object({
          date,
          flightNumber: flightNumber.optional(),
          origin: airport.optional(),
          destination: airport.optional(),
        }),
        response: {
          200: z.object({
            flights: z.array(flightSchema.extend({ id: z.string() })),
            stale: z
              .boolean()
              .describe('The airline did not answer, so these are the flights as last heard of.'),
          }),
        },
      },
    },
    async ({ query }) => {
      if (!query.flightNumber && !(query.origin && query.destination)) {
        throw fieldProblem(
          400,
          'flightNumber',
          'required',
          'Give a flight number, or both an origin and a destination.',
        );
      }
      const { flights, stale } = await findFlights(ctx, query);
      return { flights: flights.map((flight) => ({ id: flight.flightId, ...flight })), stale };
    },
  );

  app.get(
    '/v1/flights/:flightId',
    {
      config: { guests: true },
      schema: {
        tags,
        summary: 'One flight.',
        params: z.object({ flightId: z.string().max(30) }),
        response: { 200: flightSchema },
      },
    },
    ({ params }) => getFlight(ctx, params.flightId),
  );

  app.get(
    '/v1/flight-watches',
    {
      schema: {
        tags,
        summary: 'The flights that the account follows, soonest first, with an ETag.',
        response: { 200: z.object({ watches: z.array(watchSchema) }) },
      },
    },
    async (request, reply) => {
      sendUnlessKnown(request, reply, { watches: await listWatches(ctx, request.account.id) });
      return reply;
    },
  );

  app.post(
    '/v1/flight-watches',
    {
      schema: {
        tags,
        summary: 'Follows a flight, to get its alerts.',
        description:
          'With no `origin`, every leg is followed. Refused with `not_found`, `flight_over` or `too_many_watches`.',
        body: z.object({ flightNumber, date, origin: airport.optional() }),
        response: { 201: watchSchema },
      },
    },
    async ({ account, body }, reply) => reply.code(201).send(await follow(ctx, account.id, body)),
  );

  app.delete(
    '/v1/flight-watches/:id',
    {
      schema: {
        tags,
        summary: 'Stops following a flight.',
        params: z.object({ id: z.uuid() }),
        response: { 204: z.undefined() },
      },
    },
    async ({ account, params }, reply) => {
      await unfollow(ctx, account.id, params.id);
      return reply.code(204).send();
    },
  );
}
