import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { projectRoot } from '@airline/config/project-root';
import fastifyStatic from '@fastify/static';
import type { Feature } from '../../infra/context.ts';
import { brandRoutes } from './brand-routes.ts';
import { pageRoutes } from './page-routes.ts';

const root = join(projectRoot, 'dist/web');

/** Serves the web app, when it has been built. The API works without it. */
export const webFeature: Feature = async (app, ctx) => {
  brandRoutes(app, ctx);
  if (!existsSync(join(root, 'index.html'))) return;

  const read = (name: string): Promise<string> => readFile(join(root, name), 'utf8');
  pageRoutes(app, ctx, { template: await read('index.html'), serviceWorker: await read('sw.js') });
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    globIgnore: ['index.html', 'sw.js', '**/*.br', '**/*.gz'],
    preCompressed: true,
    cacheControl: false,
    decorateReply: false,
    setHeaders(reply, path) {
      const namedByContent = path.startsWith(join(root, '_expo'));
      reply.header('cache-control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
};
