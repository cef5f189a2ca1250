import type { Feature } from '../../infra/context.ts';
import { checkInRoutes } from './routes.ts';

export const checkInFeature: Feature = (app, ctx) => {
  checkInRoutes(app, ctx);
};
