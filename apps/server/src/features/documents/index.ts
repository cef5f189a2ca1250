import type { Feature } from '../../infra/context.ts';
import { linkRoutes } from './link-routes.ts';
import { createPrinter } from './printer.ts';
import { fileRoutes } from './routes.ts';
import { sharedRoutes } from './shared-routes.ts';

export const documentsFeature: Feature = (app, ctx) => {
  const print = createPrinter(ctx);
  fileRoutes(app, ctx, print);
  linkRoutes(app, ctx);
  sharedRoutes(app, ctx, print);
};
