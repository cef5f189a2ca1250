import { hash } from 'node:crypto';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { notFound } from '../../infra/http/problem.ts';
import { currentProfile } from '../airline/index.ts';
import { brandedPage, inlineScriptHashes } from './page.ts';

/** The API's addresses, and files. A missing one is a 404, never the app. */
const NOT_A_SCREEN = /^\/(v1|shared|\.well-known)\b|^[^?]*\.\w+(\?|$)/;

export function pageRoutes(app: Api, ctx: Context, build: { template: string; serviceWorker: string }): void {
  const page = (): string => brandedPage(build.template, currentProfile(ctx));
  const scriptSources = ['script-src', ...inlineScriptHashes(build.template)].join(' ');
  const schema = { hide: true };

  app.get('/*', { schema }, (request, reply) => {
    if (NOT_A_SCREEN.test(request.url) && !request.url.startsWith('/index.html')) throw notFound('route');
    const policy = String(reply.getHeader('content-security-policy')).replace('script-src', scriptSources);
    return reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-cache', 'content-security-policy': policy })
      .send(page());
  });

  // A change of brand changes the worker, which then fetches the page again.
  app.get('/sw.js', { schema }, (_request, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(build.serviceWorker.replaceAll('%PAGE_REVISION%', hash('sha256', page(), 'base64url'))),
  );
}
