import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { getTrip, tripParams } from '../trips/index.ts';
import { linkTo, revokeLink, sharePass } from './pass-links.ts';

const PATH = '/v1/trips/:id/passes/:documentId/link';
const common = { tags: ['Documents'], params: tripParams.extend({ documentId: z.string().max(100) }) };
const response = {
  200: z.object({ url: z.string().nullable().describe('Null while the pass is not shared.') }),
};

export function linkRoutes(app: Api, ctx: Context): void {
  app.get(
    PATH,
    { schema: { ...common, summary: 'The link under which this account has shared a pass.', response } },
    async ({ account, params }) => {
      const { trip } = await getTrip(ctx, account, params.id);
      return { url: await linkTo(ctx, trip, params.documentId) };
    },
  );

  app.put(
    PATH,
    {
      schema: {
        ...common,
        summary: 'Shares a pass by a link that needs no account and ends with the trip.',
        response,
      },
    },
    async ({ account, params }) => {
      const { trip } = await getTrip(ctx, account, params.id);
      return { url: await sharePass(ctx, trip, params.documentId) };
    },
  );

  app.delete(
    PATH,
    { schema: { ...common, summary: "Revokes a pass's link.", response: { 204: z.undefined() } } },
    async ({ account, params }, reply) => {
      const { trip } = await getTrip(ctx, account, params.id);
      await revokeLink(ctx, trip, params.documentId);
      return reply.code(204).send();
    },
  );
}
