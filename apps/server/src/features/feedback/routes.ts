import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_LENGTH } from '@airline/domain/feedback';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { takeFeedback } from './take-feedback.ts';

export function feedbackRoutes(app: Api, ctx: Context): void {
  app.post(
    '/v1/feedback',
    {
      config: { guests: true },
      schema: {
        tags: ['Profile'],
        summary: 'Sends feedback to the app team.',
        body: z.object({
          id: z.uuid().optional().describe('Give one to make a retry safe.'),
          category: z.enum(FEEDBACK_CATEGORIES).nullable().default(null),
          text: z.string().trim().min(1, 'required').max(MAX_FEEDBACK_LENGTH),
        }),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { id = randomUUID(), ...message } = request.body;
      await takeFeedback(ctx, { id, ...message }, await request.optionalAccount(), request.ip);
      return reply.code(204).send();
    },
  );
}
