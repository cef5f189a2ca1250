import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export interface Download {
  name: string;
  type: string;
  content: Uint8Array | string;
}

/** The 200 response of a route that answers with a file, for the OpenAPI document. */
export function fileResponse(...types: string[]): object {
  const content = Object.fromEntries(types.map((type) => [type, { schema: z.string() }]));
  return { 200: { description: 'The file.', content } };
}

/** Inline, because Safari hands a pass to Wallet and shows a PDF only then. Other browsers save what they cannot show. */
export function sendFile(reply: FastifyReply, { name, type, content }: Download): FastifyReply {
  return reply
    .type(type)
    .header('content-disposition', `inline; filename="${name}"`)
    .header('cache-control', 'no-store')
    .send(Buffer.from(content));
}
