import { hash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** The ETag that the caller holds. A proxy that compresses a response marks its ETag as weak. */
export function knownEtag(request: FastifyRequest): string | null {
  return request.headers['if-none-match']?.replace(/^W\//, '') ?? null;
}

/** Sends `body` with an ETag made from it, or 304 to a caller who has it already. */
export function sendUnlessKnown(request: FastifyRequest, reply: FastifyReply, body: object): void {
  const etag = `"${hash('md5', JSON.stringify(body), 'base64url')}"`;
  reply.header('etag', etag);
  if (knownEtag(request) === etag) reply.code(304).send();
  else reply.send(body);
}
