import { instantOf } from '@airline/domain/time';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { fileResponse, sendFile } from '../../infra/http/files.ts';
import { notFound } from '../../infra/http/problem.ts';
import { passesUpdatedSince, provenPass, registerDevice, unregisterDevice } from './apple-devices.ts';
import { PKPASS, prepareApplePasses, UPDATE_SERVICE } from './apple-files.ts';
import { loadPasses, requireWallet } from './wallets.ts';

const config = { guests: true };
const tags = ['Apple Wallet updates'];
const name = z.string().min(1).max(200);
const passParams = z.object({ passType: name, serial: name });
const registrationParams = passParams.extend({ deviceId: name });
const nothing = z.undefined();
const REGISTRATIONS = `${UPDATE_SERVICE}/v1/devices/:deviceId/registrations/:passType`;

/** Apple's web service for passes. Wallet calls it by itself, and Apple fixes its paths and statuses. */
export function appleRoutes(app: Api, ctx: Context): void {
  app.post(
    `${REGISTRATIONS}/:serial`,
    {
      config,
      schema: {
        tags,
        summary: 'A device asks to be told of changes to a pass.',
        params: registrationParams,
        body: z.object({ pushToken: name }),
        response: { 200: nothing, 201: nothing },
      },
    },
    async ({ params, headers, body }, reply) => {
      const { serial } = await provenPass(ctx, params, headers.authorization);
      const outcome = await registerDevice(ctx, { deviceId: params.deviceId, serial, ...body });
      return reply.code(outcome === 'new' ? 201 : 200).send();
    },
  );

  app.delete(
    `${REGISTRATIONS}/:serial`,
    {
      config,
      schema: {
        tags,
        summary: 'A device has removed a pass.',
        params: registrationParams,
        response: { 200: nothing },
      },
    },
    async ({ params, headers }, reply) => {
      const { serial } = await provenPass(ctx, params, headers.authorization);
      await unregisterDevice(ctx, params.deviceId, serial);
      return reply.send();
    },
  );

  app.get(
    REGISTRATIONS,
    {
      config,
      schema: {
        tags,
        summary: "Which of a device's passes have changed.",
        params: registrationParams.omit({ serial: true }),
        querystring: z.object({
          passesUpdatedSince: z
            .string()
            .regex(/^\d{0,15}$/)
            .optional(),
        }),
        response: {
          200: z.object({ serialNumbers: z.array(z.string()), lastUpdated: z.string() }),
          204: nothing,
        },
      },
    },
    async ({ params, query }, reply) => {
      const ours = params.passType === requireWallet(ctx, 'apple').passTypeIdentifier;
      const changes =
        ours && (await passesUpdatedSince(ctx, params.deviceId, Number(query.passesUpdatedSince ?? 0)));
      return changes || reply.code(204).send();
    },
  );

  app.get(
    `${UPDATE_SERVICE}/v1/passes/:passType/:serial`,
    {
      config,
      schema: {
        tags,
        summary: 'The pass as it is now, or 304 for If-Modified-Since.',
        params: passParams,
        response: fileResponse(PKPASS),
      },
    },
    async ({ params, headers }, reply) => {
      const passes = await loadPasses(ctx, [await provenPass(ctx, params, headers.authorization)]);
      if (passes.length === 0) throw notFound('pass');
      const { modifiedAt, sign } = await prepareApplePasses(ctx, passes);
      reply.header('last-modified', new Date(modifiedAt).toUTCString());
      if (instantOf(headers['if-modified-since'] ?? '') >= modifiedAt) return reply.code(304).send();
      return sendFile(reply, await sign());
    },
  );

  app.post(
    `${UPDATE_SERVICE}/v1/log`,
    {
      config,
      schema: {
        tags,
        summary: 'Wallet reports what it found wrong with a pass or with this service.',
        body: z.object({ logs: z.array(z.string().max(2000)).max(50) }),
        response: { 200: nothing },
      },
    },
    async ({ body, ip, log }, reply) => {
      await ctx.throttle([{ name: 'wallet-log', key: ip, tries: 30, seconds: 3600 }]);
      log.info({ reports: body.logs }, 'Apple Wallet reported a fault.');
      return reply.send();
    },
  );
}
