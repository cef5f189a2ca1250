import { airlineEvent, verifyEvent } from '@airline/airline-contract/events';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { Problem } from '../../infra/http/problem.ts';
import { applyFlightNews } from '../flights/index.ts';
import { takeBookingNews } from './booking-news.ts';

export async function eventRoutes(parent: Api, ctx: Context): Promise<void> {
  // The signature covers the body as it was sent, so this route has a parser of its own.
  await parent.register(async (app: Api) => {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
      const secret = ctx.settings.AIRLINE_EVENTS_SECRET;
      const verdict = secret ? verifyEvent(secret, request.headers, body, ctx.clock.now()) : 'forged';
      if (verdict === 'forged')
        done(new Problem(401, 'event_forged', 'The signature is not that of AIRLINE_EVENTS_SECRET.'));
      else if (verdict === 'stale')
        done(new Problem(401, 'event_stale', 'The timestamp is over five minutes from now.'));
      else void parseJson(request, body, done);
    });

    app.post(
      '/v1/airline-events',
      {
        config: { guests: true },
        schema: {
          tags: ['Airline'],
          summary: 'Where the airline posts its signed news.',
          description:
            'A duplicate, or news older than what the server holds, is accepted and changes nothing.',
          body: airlineEvent,
          response: { 204: z.undefined() },
        },
      },
      async ({ body }, reply) => {
        if (body.type === 'flight.changed') await applyFlightNews(ctx, [body.flight]);
        else await takeBookingNews(ctx, [body]);
        return reply.code(204).send();
      },
    );
  });
}
