import { languageFor } from '@airline/domain/language';
import formbody from '@fastify/formbody';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { Problem } from '../../infra/http/problem.ts';
import { emailField, nameField, newPasswordField, passwordField } from './fields.ts';
import { requestReset, resetPassword } from './passwords.ts';
import { endSession, endSessionOfToken, refreshSession } from './sessions.ts';
import { signIn, signUp } from './sign-in.ts';
import { clearRefreshCookie, handOver, refreshCookie, tokensSchema } from './token-reply.ts';

const tags = ['Accounts'];
const config = { guests: true };
const secret = z.string().max(2000);

function tokenRoute(app: Api, ctx: Context): void {
  const oauthError = z.object({
    error: z.enum(['invalid_request', 'invalid_grant', 'unsupported_grant_type']),
  });
  app.post(
    '/v1/oauth/token',
    {
      config,
      schema: {
        tags,
        summary: 'Trades a refresh token for new tokens (RFC 6749, section 6).',
        description: 'Only `invalid_grant` means that the sign-in has ended.',
        consumes: ['application/x-www-form-urlencoded'],
        body: z.object({ grant_type: z.string().max(100), refresh_token: secret.optional() }),
        response: { 200: tokensSchema, 400: oauthError },
      },
      errorHandler(error, _request, reply) {
        const status = error instanceof Problem ? error.status : (error.statusCode ?? 500);
        if (status >= 500) throw error;
        return reply.code(400).send({ error: 'invalid_request' });
      },
    },
    async (request, reply) => {
      const { grant_type, refresh_token } = request.body;
      if (grant_type !== 'refresh_token') return reply.code(400).send({ error: 'unsupported_grant_type' });
      const shown = refreshCookie(request) ?? refresh_token;
      if (shown === undefined) return reply.code(400).send({ error: 'invalid_request' });
      const tokens = shown ? await refreshSession(ctx, shown) : null;
      return tokens ? handOver(ctx, reply, tokens) : reply.code(400).send({ error: 'invalid_grant' });
    },
  );
}

/** The routes that give or end a sign-in, and so need none. */
export async function sessionRoutes(app: Api, ctx: Context): Promise<void> {
  // In a scope of its own: a route that takes forms can be posted to by another site's page.
  await app.register(async (scope: Api) => {
    await scope.register(formbody);
    tokenRoute(scope, ctx);
  });

  app.post(
    '/v1/accounts',
    {
      config,
      schema: {
        tags,
        summary: 'Makes an account, in the language of `Accept-Language`, and signs in.',
        description: 'Refused with `email_taken`.',
        body: z.object({
          email: emailField,
          password: newPasswordField,
          firstName: nameField,
          lastName: nameField,
        }),
        response: { 201: tokensSchema },
      },
    },
    async ({ body, headers, ip }, reply) => {
      const tokens = await signUp(ctx, { ...body, language: languageFor(headers['accept-language']) }, ip);
      return reply.code(201).send(handOver(ctx, reply, tokens));
    },
  );

  app.post(
    '/v1/sign-in',
    {
      config,
      schema: {
        tags,
        summary: 'Signs in.',
        description: 'Refused with `invalid_credentials`.',
        body: z.object({ email: emailField, password: passwordField }),
        response: { 200: tokensSchema },
      },
    },
    async ({ body, ip }, reply) => handOver(ctx, reply, await signIn(ctx, body, ip)),
  );

  app.post(
    '/v1/sign-out',
    {
      config,
      schema: {
        tags,
        summary: 'Ends the sign-in that the access token, the refresh token or the cookie belongs to.',
        body: z.object({ refresh_token: secret.optional() }).nullish(),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const account = await request.optionalAccount();
      const refreshToken = request.body?.refresh_token ?? refreshCookie(request);
      if (account) await endSession(ctx, account.sessionId);
      if (refreshToken) await endSessionOfToken(ctx, refreshToken);
      clearRefreshCookie(ctx, reply);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/forgot-password',
    {
      config,
      schema: {
        tags,
        summary:
          'E-mails a link for choosing a new password. The answer is the same whether or not there is an account.',
        body: z.object({ email: emailField }),
        response: { 204: z.undefined() },
      },
    },
    async ({ body, ip }, reply) => {
      await requestReset(ctx, body.email, ip);
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/reset-password',
    {
      config,
      schema: {
        tags,
        summary: "Sets a new password with a link's token, ends every sign-in and starts one.",
        description: 'Refused with `link_expired`.',
        body: z.object({ token: secret, password: newPasswordField }),
        response: { 200: tokensSchema },
      },
    },
    async ({ body }, reply) => handOver(ctx, reply, await resetPassword(ctx, body.token, body.password)),
  );
}
