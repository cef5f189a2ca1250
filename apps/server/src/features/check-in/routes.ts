import { id } from '@airline/airline-contract/basics';
import { assistance } from '@airline/airline-contract/bookings';
import { LANGUAGES } from '@airline/domain/language';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { requireOffered } from '../airline/index.ts';
import { saveBooking } from '../bookings/index.ts';
import { alterTrip, getTrip, getVerifiedTrip, tripParams, trips, tripSchema } from '../trips/index.ts';
import { retryAutoCheckIns } from './auto-check-in-queue.ts';
import { checkIn, requireDangerousGoodsAccepted } from './check-in.ts';
import { countriesIn } from './countries.ts';
import { giveDocument } from './give-document.ts';
import { checkInRequest, documentFields } from './schemas.ts';

const tags = ['Check-in'];
const response = { 200: tripSchema };
const passengerParams = tripParams.extend({ passengerId: id });

export function checkInRoutes(app: Api, ctx: Context): void {
  app.post(
    '/v1/trips/:id/check-in',
    {
      schema: {
        tags,
        summary: 'Checks passengers in for a segment and its connections, each with the infant on their lap.',
        description:
          'Safe to repeat. A document given earlier need not be given again. Refused with `check_in_not_open`, `check_in_closed`, ' +
          '`check_in_with_partner`, `flight_cancelled`, `dangerous_goods_not_accepted`, `infant_needs_adult`, ' +
          '`travel_document_required`, `passport_required` or `travel_document_expired`.',
        params: tripParams,
        body: checkInRequest,
        response,
      },
    },
    async ({ account, params, body }) => {
      await checkIn(ctx, (await getTrip(ctx, account, params.id)).bookingId, body);
      return (await getTrip(ctx, account, params.id)).trip;
    },
  );

  app.put(
    '/v1/trips/:id/passengers/:passengerId/travel-document',
    {
      schema: {
        tags,
        summary: "Gives the airline a passenger's passport or identity card.",
        params: passengerParams,
        body: documentFields,
        response,
      },
    },
    async ({ account, params: { id: tripId, passengerId }, body }) => {
      const { bookingId } = await getTrip(ctx, account, tripId);
      await giveDocument(ctx, { bookingId, passengerId }, body);
      return (await getTrip(ctx, account, tripId)).trip;
    },
  );

  app.put(
    '/v1/trips/:id/passengers/:passengerId/assistance',
    {
      schema: {
        tags,
        summary: 'Replaces the assistance that a passenger has asked for. The trip must be verified.',
        params: passengerParams,
        body: z.object({ assistance }),
        response,
      },
    },
    async ({ account, params: { id: tripId, passengerId }, body }) => {
      const { bookingId } = await getVerifiedTrip(ctx, account, tripId);
      requireOffered(ctx, 'assistance');
      const kinds = { assistance: [...new Set(body.assistance)] };
      await saveBooking(
        ctx,
        await ctx.airline.setAssistance({ params: { bookingId, passengerId }, body: kinds }),
      );
      return (await getTrip(ctx, account, tripId)).trip;
    },
  );

  app.put(
    '/v1/trips/:id/auto-check-in',
    {
      schema: {
        tags,
        summary: 'Turns automatic check-in on or off. Turning it on accepts the dangerous-goods notice.',
        params: tripParams,
        body: z.object({ enabled: z.boolean(), dangerousGoodsAccepted: z.boolean().optional() }),
        response,
      },
    },
    async ({ account, params, body }) => {
      if (body.enabled) requireDangerousGoodsAccepted(body.dangerousGoodsAccepted);
      await alterTrip(ctx, account.id, params.id, { autoCheckIn: body.enabled });
      if (body.enabled) await retryAutoCheckIns(ctx, eq(trips.id, params.id));
      return (await getTrip(ctx, account, params.id)).trip;
    },
  );

  app.get(
    '/v1/countries',
    {
      schema: {
        tags,
        summary: 'The nationalities that a travel document can have, in order of name.',
        querystring: z.object({ language: z.enum(LANGUAGES).default('en') }),
        response: { 200: z.object({ countries: z.array(z.object({ code: z.string(), name: z.string() })) }) },
      },
    },
    ({ query }) => ({ countries: countriesIn(query.language) }),
  );
}
