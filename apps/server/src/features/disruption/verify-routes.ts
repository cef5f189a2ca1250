import { parseTripCode } from '@airline/domain/trip-code';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { typed } from '../../infra/http/validation.ts';
import { getTrip, tripParams, tripSchema } from '../trips/index.ts';
import { sendTripCode, verifyTrip } from './verify-trip.ts';

const tags = ['Trips'];

export function verifyRoutes(app: Api, ctx: Context): void {
  app.post(
    '/v1/trips/:id/verification-code',
    {
      schema: {
        tags,
        summary: "Mails a code to the booking's contact.",
        description: 'Refused with `no_contact` or `too_many_attempts`.',
        params: tripParams,
        response: { 200: z.object({ sentTo: z.string().describe('The address, masked.') }) },
      },
    },
    async ({ account, params }) => ({
      sentTo: await sendTripCode(ctx, account, await getTrip(ctx, account, params.id)),
    }),
  );

  app.post(
    '/v1/trips/:id/verification',
    {
      schema: {
        tags,
        summary: 'Verifies the trip with that code, so that it can be changed, cancelled and claimed for.',
        description: 'Refused with `code_wrong` or `code_expired`.',
        params: tripParams,
        body: z.object({ code: typed(40, 'code_invalid', parseTripCode) }),
        response: { 200: tripSchema },
      },
    },
    async ({ account, params, body }) => {
      await verifyTrip(ctx, account, await getTrip(ctx, account, params.id), body.code);
      return (await getTrip(ctx, account, params.id)).trip;
    },
  );
}
