import { STATUS_CODES } from 'node:http';
import { AirlineUnavailable } from '@airline/airline-contract/client';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sqlState } from '../database/database.ts';
import { Problem } from './problem.ts';

/** Fastify's own messages can quote the request, so each of its refusals gets a sentence of ours. */
const REFUSALS: Record<number, [code: string, detail: string]> = {
  404: ['not_found', 'There is nothing at this address.'],
  413: ['too_large', 'The body is over the size limit.'],
  414: ['too_large', 'The address is over the length limit.'],
  415: ['unsupported_media_type', 'This route does not take that content type.'],
};

const FOREIGN_KEY_VIOLATION = '23503';

function isConnectionFailure(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (/^(08|57P|53300)/.test(sqlState(error) ?? '')) return true;
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    /^E(CONN|PIPE)/.test(code) ||
    /^Connection terminated|timeout exceeded when trying to connect/.test(error.message) ||
    isConnectionFailure(error.cause)
  );
}

function problemFor(error: FastifyError, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof AirlineRefusal) return new Problem(error.status, error.code, error.message);
  if (error instanceof AirlineUnavailable) {
    request.log.warn({ err: error }, 'The airline did not answer.');
    return new Problem(503, 'airline_unavailable', "The airline's systems are not answering.", {
      retryAfterSeconds: 5,
    });
  }
  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    return new Problem(
      status,
      ...(REFUSALS[status] ?? [
        'invalid_request',
        'The request is malformed: its body or address cannot be read.',
      ]),
    );
  }
  request.log.error({ err: error }, 'A request failed.');
  if (sqlState(error) === FOREIGN_KEY_VIOLATION)
    return new Problem(409, 'conflict', 'Something that this needs was deleted meanwhile.');
  if (isConnectionFailure(error)) {
    return new Problem(503, 'unavailable', 'The database is not answering.', { retryAfterSeconds: 2 });
  }
  return new Problem(500, 'internal', `Something went wrong. The request's id is ${request.id}.`);
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, extensions } = problemFor(error as FastifyError, request);
  if (extensions.retryAfterSeconds) reply.header('retry-after', extensions.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(status)
    .type('application/problem+json')
    .send(JSON.stringify({ title: STATUS_CODES[status], status, code, detail: message, ...extensions }));
}
