import { hash } from 'node:crypto';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import { operations, type Operation, type OperationName } from '@airline/airline-contract/operations';
import formbody from '@fastify/formbody';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sellBooking, setFlightStatus } from './controls/controls.ts';
import { handlers } from './handlers.ts';
import { answerChallenge, CHALLENGE_PAGE } from './payments/payments.ts';
import type { Sandbox } from './sandbox.ts';

/** Runs one request's work as a transaction. */
export type Run = <Result>(work: (sandbox: Sandbox) => Result) => Result;

function refusalFor(error: FastifyError): AirlineRefusal | undefined {
  if (error instanceof AirlineRefusal) return error;
  if (error instanceof z.ZodError) return new AirlineRefusal('invalid_request', z.prettifyError(error));
  return (error.statusCode ?? 500) < 500
    ? new AirlineRefusal('invalid_request', 'The request cannot be read.')
    : undefined;
}

export function createRoutes(key: string, run: Run): FastifyInstance {
  const app = Fastify({ routerOptions: { maxParamLength: 500 }, forceCloseConnections: true });
  const onRequest = async ({ headers }: FastifyRequest): Promise<void> => {
    if (hash('sha256', headers.authorization ?? '') !== hash('sha256', `Bearer ${key}`))
      throw new AirlineRefusal('unauthorized', 'The key is wrong.');
  };
  app.register(formbody);
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const refusal = refusalFor(error);
    if (!refusal) console.error(error);
    const { status = 500, code = 'internal', message = 'The sandbox failed.' } = refusal ?? {};
    return reply
      .code(status)
      .type('application/problem+json')
      .send(JSON.stringify({ status, code, detail: message }));
  });

  for (const [name, operation] of Object.entries<Operation>(operations)) {
    const handle = handlers[name as OperationName];
    app.route({
      method: operation.method,
      url: operation.path,
      onRequest,
      async handler(request) {
        if (!handle) throw new AirlineRefusal('not_offered', `This airline does not offer ${name}.`);
        const input = {
          params: operation.params?.parse(request.params),
          query: operation.query?.parse(request.query),
          body: operation.body?.parse(request.body),
        };
        const answer = run((sandbox) =>
          handle(sandbox, input as never, `${request.protocol}://${request.host}`),
        );
        if (answer instanceof AirlineRefusal) throw answer;
        return operation.response.parse(answer);
      },
    });
  }
  app.post('/sandbox/bookings', { onRequest }, async ({ body }) =>
    run((sandbox) => sellBooking(sandbox, body)),
  );
  app.post('/sandbox/flight-status', { onRequest }, async ({ body }) =>
    run((sandbox) => setFlightStatus(sandbox, body)),
  );
  app.get('/challenges/:id', (_request, reply) => reply.type('text/html').send(CHALLENGE_PAGE));
  app.post<{ Params: { id: string }; Body?: { answer?: string } }>(
    '/challenges/:id',
    ({ params, body }, reply) =>
      reply.redirect(
        run((sandbox) => answerChallenge(sandbox, params.id, body?.answer === 'approve')),
        303,
      ),
  );
  return app;
}
