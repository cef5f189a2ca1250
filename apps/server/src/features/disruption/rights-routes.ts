import { id } from '@airline/airline-contract/basics';
import { rightsOf } from '@airline/domain/rights';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { requireOffered } from '../airline/index.ts';
import { getTrip, getVerifiedTrip, tripParams, tripSchema } from '../trips/index.ts';
import { fileClaim } from './claim.ts';
import { recordOf } from './record.ts';
import { rightsSchema } from './schemas.ts';

const tags = ['Rights'];

export function rightsRoutes(app: Api, ctx: Context): void {
  app.get(
    '/v1/trips/:id/rights',
    {
      schema: {
        tags,
        summary: 'What EU261 or UK261 gives, and the record that it rests on.',
        params: tripParams,
        response: { 200: rightsSchema },
      },
    },
    async ({ account, params }) => {
      const { trip } = await getTrip(ctx, account, params.id);
      const slices = rightsOf(trip, ctx.config.brand.homeCountry);
      const [compensation = null] = slices
        .flatMap((each) => each.compensation ?? [])
        .sort((a, b) => b.amountMinor - a.amountMinor);
      return { compensation, slices, record: await recordOf(ctx, trip) };
    },
  );

  app.post(
    '/v1/trips/:id/claims',
    {
      schema: {
        tags,
        summary: 'Files a claim for the whole party with the airline, filled in from the record.',
        description: 'Safe to repeat. Refused with `nothing_to_claim` or `claim_too_early`.',
        params: tripParams,
        body: z.object({ sliceId: id }),
        response: { 200: tripSchema },
      },
    },
    async ({ account, params, body }) => {
      const owned = await getVerifiedTrip(ctx, account, params.id);
      requireOffered(ctx, 'claims');
      await fileClaim(ctx, owned, body.sliceId, account.email);
      return (await getTrip(ctx, account, params.id)).trip;
    },
  );
}
