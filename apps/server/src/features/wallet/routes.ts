import { passOf } from '@airline/domain/pass';
import { MOST_PASSES_AT_ONCE, walletAddress, type WalletFormat } from '@airline/domain/wallets';
import { z } from 'zod';
import type { Context } from '../../infra/context.ts';
import type { Api } from '../../infra/http/api.ts';
import { sendUnlessKnown } from '../../infra/http/etag.ts';
import { fileResponse } from '../../infra/http/files.ts';
import { notFound } from '../../infra/http/problem.ts';
import { findWalletPass } from '../bookings/index.ts';
import { PKPASS, PKPASSES } from './apple-files.ts';
import { iconPng } from './brand-images.ts';
import { ICON_PATH } from './google-saves.ts';
import { sendToWallet } from './send-to-wallet.ts';
import { walletsOf, type KeyedPass } from './wallets.ts';

const config = { guests: true };
const tags = ['Wallets'];
const GOOGLE_LOGO_SIZE = 660;

const FORMATS: Record<WalletFormat, { summary: string; response: object }> = {
  pkpass: {
    summary: "A pass's `walletPassUrl`: the signed pass for Apple Wallet, or a bundle of several.",
    response: fileResponse(PKPASS, PKPASSES),
  },
  google: {
    summary: "Leads a browser to Google Wallet's save page.",
    response: { 302: z.undefined().describe('To pay.google.com.') },
  },
  'google-jwt': {
    summary: "The token that Android's save sheet takes.",
    response: fileResponse('application/jwt'),
  },
};

async function passWithToken(ctx: Context, token: string): Promise<KeyedPass> {
  const found = await findWalletPass(ctx, token);
  const pass = found && passOf(found.itinerary, found.pass.id);
  if (!pass?.document.walletSerial || !found) throw notFound('pass');
  return { bookingId: found.bookingId, serial: pass.document.walletSerial, pass };
}

export function walletRoutes(app: Api, ctx: Context): void {
  const offered = z.object({ apple: z.boolean(), google: z.boolean() });
  app.get(
    '/v1/wallets',
    {
      config,
      schema: { tags, summary: 'Which wallets this server makes passes for.', response: { 200: offered } },
    },
    (request, reply) => {
      const { apple, google } = walletsOf(ctx);
      sendUnlessKnown(request, reply, { apple: apple !== null, google: google !== null });
    },
  );

  app.get(
    ICON_PATH,
    {
      config,
      schema: { tags, summary: 'The logo that Google Wallet fetches.', response: fileResponse('image/png') },
    },
    async (_request, reply) =>
      reply
        .type('image/png')
        .header('cache-control', 'public, max-age=3600')
        .send(await iconPng(ctx.config.brand, GOOGLE_LOGO_SIZE)),
  );

  for (const format of Object.keys(FORMATS) as WalletFormat[]) {
    const others = MOST_PASSES_AT_ONCE[format === 'pkpass' ? 'apple' : 'google'] - 1;
    const querystring = z.object({
      with: z
        .string()
        .max(2000)
        .refine((tokens) => tokens.split(',').length <= others, 'too_many_passes')
        .optional()
        .describe(`The tokens of up to ${others} more passes, separated by commas.`),
    });
    app.get(
      walletAddress(['/v1/wallet-passes/:token'], format),
      {
        config,
        schema: { tags, ...FORMATS[format], params: z.object({ token: z.string().max(200) }), querystring },
      },
      async ({ params, query }, reply) => {
        const tokens = new Set([params.token, ...(query.with?.split(',') ?? [])]);
        const passes = await Promise.all([...tokens].map((token) => passWithToken(ctx, token)));
        return sendToWallet(ctx, reply, format, passes);
      },
    );
  }
}
