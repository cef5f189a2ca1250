import { randomBytes } from 'node:crypto';
import cookie from '@fastify/cookie';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Log } from '../log.ts';
import type { Settings } from '../settings.ts';
import { requireAccounts } from './authentication.ts';
import { sendProblem } from './errors.ts';
import { describeRoutes } from './openapi.ts';
import { notFound } from './problem.ts';
import { sendSecurityHeaders } from './security-headers.ts';
import { serializerCompiler, validatorCompiler } from './validation.ts';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

const MAX_BODY_BYTES = 256 * 1024;

export async function createApi(settings: Settings, log: Log, title: string): Promise<Api> {
  const serverId = randomBytes(4).toString('hex');
  let requests = 0;
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => `${serverId}-${(requests += 1).toString(36)}`,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: sendProblem,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(notFound('route'), request, reply));
  sendSecurityHeaders(app, settings.PUBLIC_URL);
  requireAccounts(app);
  // The route's pattern is logged and not the address, which can hold a name or a secret.
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url;
    const line = {
      method: request.method,
      route,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    request.log[route?.startsWith('/v1/') ? 'info' : 'debug'](line);
    done();
  });
  await app.register(cookie, { hook: false });
  await describeRoutes(app, title);
  return app.withTypeProvider<ZodTypeProvider>();
}
