import { operations } from '@airline/airline-contract/operations';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { getTrip, tripParams } from '../trips/index.ts';
import { lowestFaresQuery, offerSchema, offersQuery, servicesSchema } from './schemas.ts';
import { searchOffers } from './search-offers.ts';

const tags = ['Shopping'];
const config = { guests: true };

export function shoppingRoutes(app: Api, ctx: Context): void {
  app.get(
    '/v1/offers',
    {
      config,
      schema: {
        tags,
        summary: 'Offers for one direction that have room for the party: one for each itinerary and fare.',
        querystring: offersQuery,
        response: { 200: z.object({ offers: z.array(offerSchema) }) },
      },
    },
    async ({ query }) => ({ offers: await searchOffers(ctx, query) }),
  );

  app.get(
    '/v1/lowest-fares',
    {
      config,
      schema: {
        tags,
        summary: "An adult's lowest fare on each of a run of days.",
        querystring: lowestFaresQuery,
        response: { 200: operations.getLowestFares.response },
      },
    },
    ({ query }) => ctx.airline.getLowestFares({ query }),
  );

  app.get(
    '/v1/offers/:offerId/services',
    {
      config,
      schema: {
        tags,
        summary: "Seats, bags and fast track for each of an offer's flights.",
        params: operations.getOfferServices.params,
        response: { 200: servicesSchema },
      },
    },
    ({ params }) => ctx.airline.getOfferServices({ params }),
  );

  app.get(
    '/v1/trips/:id/services',
    {
      schema: {
        tags,
        summary: "Seats, bags and fast track for each of a trip's flights.",
        params: tripParams,
        response: { 200: servicesSchema },
      },
    },
    async ({ account, params }) => {
      const { bookingId } = await getTrip(ctx, account, params.id);
      return ctx.airline.getBookingServices({ params: { bookingId } });
    },
  );
}
