import type { Feature } from '../../infra/context.ts';
import { shoppingRoutes } from './routes.ts';

export const shoppingFeature: Feature = (app, ctx) => shoppingRoutes(app, ctx);
