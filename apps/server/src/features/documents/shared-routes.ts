import { languageFor } from '@airline/domain/language';
import { PASS_WORDS } from '@airline/domain/pass-words';
import { walletOfBrowser } from '@airline/domain/wallets';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { sendFile } from '../../infra/http/files.ts';
import { sendToWallet, walletsOf } from '../wallet/index.ts';
import { sharedPass, sharedPath } from './pass-links.ts';
import type { Print } from './printer.ts';
import { sharedPageStyle } from './shared-page-style.ts';
import { endedLinkPage, sharedPassPage, STYLE_SHEET_PATH } from './shared-page.ts';

const params = z.object({ token: z.string(), action: z.string().optional() });

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);
}

/** The page for a co-passenger with no account, and its buttons. Whatever goes wrong, a person gets a page. */
export function sharedRoutes(app: Api, ctx: Context, print: Print): void {
  const { brand } = ctx.config;

  app.get(STYLE_SHEET_PATH, (_request, reply) =>
    reply
      .type('text/css; charset=utf-8')
      .header('cache-control', 'max-age=3600')
      .send(sharedPageStyle(brand)),
  );

  function walletFor({ headers }: FastifyRequest): ReturnType<typeof walletOfBrowser> {
    const kind = walletOfBrowser(headers['user-agent'] ?? '');
    return kind && walletsOf(ctx)[kind] && kind;
  }

  app.get(`${sharedPath(':token')}/:action?`, { schema: { hide: true, params } }, async (request, reply) => {
    const { token, action } = request.params;
    const language = languageFor(request.headers['accept-language']);
    const shared = await sharedPass(ctx, token);
    if (!shared)
      return sendPage(reply.code(404), endedLinkPage(brand, language, PASS_WORDS[language].boardingPass));

    const visit = { brand, language, path: sharedPath(token), wallet: walletFor(request), failed: false };
    try {
      if (shared.pass.document.valid && action === 'pdf') {
        return sendFile(reply, await print({ kind: 'boardingPass', passes: [shared.pass] }, language));
      }
      if (shared.pass.document.valid && (action === 'apple' || action === 'google')) {
        return await sendToWallet(ctx, reply, action === 'apple' ? 'pkpass' : action, [shared]);
      }
    } catch (err) {
      request.log.warn({ err }, 'A shared pass could not be saved.');
      return sendPage(reply.code(503), sharedPassPage(shared.pass, { ...visit, failed: true }));
    }
    return sendPage(reply, sharedPassPage(shared.pass, visit));
  });
}
