import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { sendUnlessKnown } from '../../infra/http/etag.ts';
import { changeProfile, getProfile } from './profile.ts';
import { addPassenger, changePassenger, listPassengers, removePassenger } from './saved-passengers.ts';
import { passengerDetails, profileChanges, profileSchema, savedPassengerSchema } from './schemas.ts';

const tags = ['Profile'];
const unchanged = z.undefined().describe('Unchanged.');

export function profileRoutes(app: Api, ctx: Context): void {
  app.get(
    '/v1/profile',
    {
      schema: {
        tags,
        summary: 'The account, with an ETag.',
        response: { 200: profileSchema, 304: unchanged },
      },
    },
    async (request, reply) => sendUnlessKnown(request, reply, await getProfile(ctx, request.account.id)),
  );

  app.patch(
    '/v1/profile',
    {
      schema: {
        tags,
        summary: 'Changes the fields that are given.',
        body: profileChanges,
        response: { 200: profileSchema },
      },
    },
    ({ account, body }) => changeProfile(ctx, account.id, body),
  );

  app.get(
    '/v1/profile/data',
    {
      schema: {
        tags,
        summary: 'All that the server holds about the account.',
        response: { 200: z.record(z.string(), z.unknown()) },
      },
    },
    async ({ account }) => {
      await ctx.throttle([{ name: 'data-download', key: account.id, tries: 10, seconds: 300 }]);
      return Object.fromEntries(
        (await ctx.hooks.exportingAccount.emit(account)).flatMap((part) => Object.entries(part)),
      );
    },
  );
}

export function savedPassengerRoutes(app: Api, ctx: Context): void {
  const params = z.object({ id: z.uuid() });

  app.get(
    '/v1/saved-passengers',
    {
      schema: {
        tags,
        summary: 'The saved passengers, oldest first, with an ETag.',
        response: { 200: z.object({ passengers: z.array(savedPassengerSchema) }), 304: unchanged },
      },
    },
    async (request, reply) =>
      sendUnlessKnown(request, reply, { passengers: await listPassengers(ctx, request.account.id) }),
  );

  app.post(
    '/v1/saved-passengers',
    {
      schema: {
        tags,
        summary: 'Saves a passenger, or updates the one with that name and date of birth.',
        description: 'Refused with `too_many_saved`.',
        body: passengerDetails,
        response: { 201: savedPassengerSchema },
      },
    },
    async ({ account, body }, reply) => reply.code(201).send(await addPassenger(ctx, account.id, body)),
  );

  app.put(
    '/v1/saved-passengers/:id',
    {
      schema: {
        tags,
        summary: 'Changes a saved passenger.',
        description: 'Refused with `already_saved`.',
        params,
        body: passengerDetails,
        response: { 200: savedPassengerSchema },
      },
    },
    ({ account, params, body }) => changePassenger(ctx, account.id, params.id, body),
  );

  app.delete(
    '/v1/saved-passengers/:id',
    { schema: { tags, summary: 'Removes a saved passenger.', params, response: { 204: z.undefined() } } },
    async ({ account, params }, reply) => {
      await removePassenger(ctx, account.id, params.id);
      return reply.code(204).send();
    },
  );
}
