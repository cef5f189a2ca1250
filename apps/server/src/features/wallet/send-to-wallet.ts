import { googleSavePage, type WalletFormat } from '@airline/domain/wallets';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../infra/context.ts';
import { sendFile } from '../../infra/http/files.ts';
import { prepareApplePasses } from './apple-files.ts';
import { googleSaveJwt } from './google-saves.ts';
import type { KeyedPass } from './wallets.ts';

/** Answers a request whose caller has shown a right to these passes. */
export async function sendToWallet(
  ctx: Context,
  reply: FastifyReply,
  format: WalletFormat,
  passes: KeyedPass[],
): Promise<FastifyReply> {
  if (format === 'pkpass') return sendFile(reply, await (await prepareApplePasses(ctx, passes)).sign());
  const jwt = await googleSaveJwt(ctx, passes);
  return format === 'google' ? reply.redirect(googleSavePage(jwt)) : reply.type('application/jwt').send(jwt);
}
