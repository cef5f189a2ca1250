import { ALERT_TYPES, PUSH_PLATFORMS } from '@airline/domain/alert';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { sendUnlessKnown } from '../../infra/http/etag.ts';
import { fieldProblem } from '../../infra/http/problem.ts';
import { forgetDevice, registerDevice, type PushServices } from './devices.ts';
import { countUnread, markRead, readInbox, type Notification } from './inbox.ts';
import { readPreferences, savePreferences } from './preferences.ts';

const tags = ['Alerts'];
const notificationId = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const nothing = { 204: z.undefined() };

const notificationSchema = z
  .object({
    id: z.string(),
    type: z.enum(ALERT_TYPES),
    title: z.string(),
    body: z.string(),
    link: z.string().describe('The screen of the app that it leads to.'),
    flightId: z.string().nullable(),
    segmentId: z.string().nullable(),
    sentAt: z.string(),
    read: z.boolean(),
  })
  .meta({ id: 'Notification' }) satisfies z.ZodType<Notification>;

const inboxSchema = z.object({
  notifications: z.array(notificationSchema),
  unread: z.int().describe('In the whole inbox.'),
  next: z.string().nullable().describe('The `before` of the next page, if there is one.'),
});

const preferencesSchema = z.object({
  pushEnabled: z.boolean(),
  muted: z.array(z.enum(ALERT_TYPES)).max(50).describe('The types that reach the inbox only.'),
});

export function alertRoutes(app: Api, ctx: Context, services: () => PushServices): void {
  app.get(
    '/v1/notifications',
    {
      schema: {
        tags,
        summary: 'The inbox, newest first, with an ETag.',
        querystring: z.object({
          before: notificationId.optional(),
          limit: z.coerce.number().int().min(1).max(200).default(50),
        }),
        response: { 200: inboxSchema },
      },
    },
    async (request, reply) => {
      const { account, query } = request;
      const found = await readInbox(ctx, account, { before: query.before, limit: query.limit + 1 });
      const notifications = found.slice(0, query.limit);
      const next = found.length > query.limit ? (notifications.at(-1)?.id ?? null) : null;
      sendUnlessKnown(request, reply, { notifications, unread: await countUnread(ctx, account.id), next });
      return reply;
    },
  );

  app.post(
    '/v1/notifications/:id/read',
    {
      schema: {
        tags,
        summary: 'Marks a notification as read.',
        params: z.object({ id: notificationId }),
        body: z.object({ andOlder: z.boolean().default(false) }),
        response: nothing,
      },
    },
    async ({ account, params, body }, reply) => {
      await markRead(ctx, account.id, params.id, body.andOlder);
      return reply.code(204).send();
    },
  );

  app.get(
    '/v1/notification-settings',
    {
      schema: {
        tags,
        summary: 'What is pushed to this account, with an ETag.',
        response: { 200: preferencesSchema },
      },
    },
    async (request, reply) => {
      sendUnlessKnown(request, reply, await readPreferences(ctx, request.account.id));
      return reply;
    },
  );

  app.put(
    '/v1/notification-settings',
    {
      schema: {
        tags,
        summary: 'Chooses what is pushed.',
        body: preferencesSchema,
        response: { 200: preferencesSchema },
      },
    },
    ({ account, body }) => savePreferences(ctx, account.id, body),
  );

  app.get(
    '/v1/web-push-key',
    {
      schema: {
        tags,
        summary: 'The key that a browser subscribes with.',
        response: { 200: z.object({ key: z.string() }) },
      },
    },
    () => ({ key: services().webPushKey }),
  );

  app.put(
    '/v1/device-token',
    {
      schema: {
        tags,
        summary: "Sends this sign-in's alerts to a device.",
        body: z.object({
          platform: z.enum(PUSH_PLATFORMS),
          token: z
            .string()
            .trim()
            .min(1)
            .max(2000)
            .regex(/^[ -~]+$/)
            .describe("On the web, the browser's subscription as JSON."),
        }),
        response: nothing,
      },
    },
    async ({ account, body }, reply) => {
      const token = services().channels[body.platform].parseToken(body.token);
      if (!token)
        throw fieldProblem(
          422,
          'token',
          'token_invalid',
          'No push service that we send to issues such a token.',
        );
      await registerDevice(ctx, account, body.platform, token);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/v1/device-token',
    { schema: { tags, summary: 'Stops pushes to the device of this sign-in.', response: nothing } },
    async ({ account }, reply) => {
      await forgetDevice(ctx, account);
      return reply.code(204).send();
    },
  );
}
