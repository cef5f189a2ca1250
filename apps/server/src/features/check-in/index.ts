import type { Feature } from '../../infra/context.ts';
import { autoCheckIn } from './auto-check-in.ts';
import { AUTO_CHECK_IN, queueAutoCheckIns } from './auto-check-in-queue.ts';
import { checkInRoutes } from './routes.ts';

export const checkInFeature: Feature = (app, ctx) => {
  checkInRoutes(app, ctx);
  ctx.jobs.work(AUTO_CHECK_IN, (job) => autoCheckIn(ctx, job));
  ctx.jobs.every('auto-check-in', 20, () => queueAutoCheckIns(ctx));
};
