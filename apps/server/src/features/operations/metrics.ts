import { createServer } from 'node:http';
import { once } from 'node:events';
import { explainListenError } from '@airline/config/listen';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { Context } from '../../infra/context.ts';

/** Metrics have a port of their own, so that no route of the public one can give them away. */
export async function serveMetrics({ settings, metrics, jobs, hooks, log }: Context): Promise<void> {
  const { METRICS_PORT: port, METRICS_HOST: host } = settings;
  if (port === undefined) return;
  collectDefaultMetrics({ register: metrics });
  new Gauge({
    name: 'job_backlog',
    help: 'Jobs that are due or running.',
    labelNames: ['queue'],
    registers: [metrics],
    async collect() {
      const backlog = await jobs.backlog();
      this.reset();
      for (const { name, jobs: count } of backlog) this.set({ queue: name }, count);
    },
  });

  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    metrics.metrics().then(
      (text) => response.writeHead(200, { 'content-type': metrics.contentType }).end(text),
      (err: unknown) => {
        log.warn({ err }, 'Metrics could not be collected.');
        response.writeHead(503).end();
      },
    );
  });
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw explainListenError(error, 'METRICS_PORT', host, port);
  });
  hooks.stopped.on(() => server.close().closeAllConnections());
}
