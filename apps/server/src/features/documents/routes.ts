import { LANGUAGES } from '@airline/domain/language';
import { validPasses } from '@airline/domain/pass';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { fileResponse, sendFile } from '../../infra/http/files.ts';
import { notFound } from '../../infra/http/problem.ts';
import { getReceipt } from '../checkout/index.ts';
import { getTrip, tripParams } from '../trips/index.ts';
import { tripCalendar } from './calendar.ts';
import { PDF, type Print } from './printer.ts';

const tags = ['Documents'];
const CALENDAR = 'text/calendar';
const inLanguage = z.object({
  language: z.enum(LANGUAGES).optional().describe("The account's, unless given."),
});
const onlyOne = z.string().max(100).optional().describe('Leaves out all others.');

export function fileRoutes(app: Api, ctx: Context, print: Print): void {
  app.get(
    '/v1/trips/:id/passes.pdf',
    {
      schema: {
        tags,
        summary: "A trip's valid boarding passes, a page each, with PDF417 barcodes.",
        params: tripParams,
        querystring: inLanguage.extend({ documentId: onlyOne }),
        response: fileResponse(PDF),
      },
    },
    async ({ account, params, query }, reply) => {
      const { trip } = await getTrip(ctx, account, params.id);
      const passes = validPasses(trip).filter(({ document: { id } }) => id === (query.documentId ?? id));
      if (passes.length === 0) throw notFound('valid pass');
      return sendFile(
        reply,
        await print({ kind: 'boardingPass', passes }, query.language ?? account.language),
      );
    },
  );

  app.get(
    '/v1/trips/:id/tickets.pdf',
    {
      schema: {
        tags,
        summary: "A trip's tickets.",
        params: tripParams,
        querystring: inLanguage.extend({ passengerId: onlyOne }),
        response: fileResponse(PDF),
      },
    },
    async ({ account, params, query }, reply) => {
      const { trip } = await getTrip(ctx, account, params.id);
      const passengers = trip.passengers.filter(({ id }) => id === (query.passengerId ?? id));
      if (passengers.length === 0) throw notFound('passenger');
      return sendFile(
        reply,
        await print({ kind: 'ticket', trip, passengers }, query.language ?? account.language),
      );
    },
  );

  app.get(
    '/v1/orders/:id/receipt.pdf',
    {
      schema: {
        tags,
        summary: "A paid order's receipt.",
        params: z.object({ id: z.uuid() }),
        querystring: inLanguage,
        response: fileResponse(PDF),
      },
    },
    async ({ account, params, query }, reply) => {
      const order = await getReceipt(ctx, account.id, params.id);
      return sendFile(reply, await print({ kind: 'receipt', order }, query.language ?? account.language));
    },
  );

  app.get(
    '/v1/trips/:id/calendar.ics',
    {
      schema: {
        tags,
        summary: "A trip's flights as calendar events, which a later import updates.",
        params: tripParams,
        querystring: inLanguage,
        response: fileResponse(CALENDAR),
      },
    },
    async ({ account, params, query }, reply) => {
      const { trip } = await getTrip(ctx, account, params.id);
      const content = await tripCalendar(
        trip,
        ctx.config.brand,
        query.language ?? account.language,
        ctx.clock.now(),
      );
      return sendFile(reply, { name: 'trip.ics', type: `${CALENDAR}; charset=utf-8`, content });
    },
  );
}
