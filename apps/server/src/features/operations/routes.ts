import swaggerUi from '@fastify/swagger-ui';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';

const tags = ['Operations'];
const config = { guests: true };
const response = { 200: z.object({ status: z.literal('ok') }) };

export async function operationsRoutes(app: Api, ctx: Context): Promise<void> {
  app.get(
    '/livez',
    { config, schema: { tags, summary: 'Liveness: the process answers.', response } },
    () => ({ status: 'ok' as const }),
  );

  // The airline is left out on purpose: trips and passes are served without it.
  app.get(
    '/healthz',
    { config, schema: { tags, summary: 'Readiness: started, and the database answers.', response } },
    async () => {
      await ctx.query({ text: 'select 1' });
      return { status: 'ok' as const };
    },
  );

  let document: string | undefined;
  app.get(
    '/v1/openapi.json',
    { config, schema: { tags, summary: 'This document.', response: { 200: z.unknown() } } },
    (_request, reply) => reply.type('application/json').send((document ??= JSON.stringify(app.swagger()))),
  );

  await app.register(swaggerUi, {
    routePrefix: '/docs',
    validatorUrl: false,
    uiConfig: { layout: 'BaseLayout', docExpansion: 'list' },
    theme: { title: `${ctx.config.brand.name} API` },
  });
}
