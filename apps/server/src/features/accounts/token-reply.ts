import { SECOND } from '@airline/domain/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import { SESSION_IDLE_LIFE, type Tokens } from './sessions.ts';

const COOKIE = 'refresh_token';

export const tokensSchema = z
  .object({
    access_token: z.string(),
    refresh_token: z
      .string()
      .optional()
      .describe('In an HttpOnly cookie instead, given `x-refresh-cookie: 1`.'),
    token_type: z.literal('Bearer'),
    expires_in: z.int(),
  })
  .meta({ id: 'Tokens' });

/** Another site cannot send this header, which makes the cookie useless to it even where SameSite is ignored. */
function usesCookie(request: FastifyRequest): boolean {
  return request.headers['x-refresh-cookie'] === '1';
}

function setCookie({ settings }: Context, reply: FastifyReply, value: string, maxAge: number): void {
  const secure = settings.PUBLIC_URL.startsWith('https:');
  const options = { path: '/v1', httpOnly: true, sameSite: 'strict', secure, maxAge } as const;
  reply.header('set-cookie', reply.server.serializeCookie(COOKIE, value, options));
}

/** Empty for a browser whose cookie has gone, and undefined for a caller that uses none. */
export function refreshCookie(request: FastifyRequest): string | undefined {
  if (!usesCookie(request)) return undefined;
  return request.server.parseCookie(request.headers.cookie ?? '')[COOKIE] ?? '';
}

export function clearRefreshCookie(ctx: Context, reply: FastifyReply): void {
  if (usesCookie(reply.request)) setCookie(ctx, reply, '', 0);
}

/** The body to send. A browser gets its refresh token where no script can read it. */
export function handOver(ctx: Context, reply: FastifyReply, tokens: Tokens): z.infer<typeof tokensSchema> {
  if (!usesCookie(reply.request)) return tokens;
  const { refresh_token, ...rest } = tokens;
  setCookie(ctx, reply, refresh_token, SESSION_IDLE_LIFE / SECOND);
  return rest;
}
