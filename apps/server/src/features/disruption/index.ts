import type { Feature } from '../../infra/context.ts';
import { changeRoutes } from './change-routes.ts';
import { DISRUPTION_MAIL, mailTravellers, queueMails } from './mail-travellers.ts';
import { recordAnnouncements } from './record.ts';
import { rightsRoutes } from './rights-routes.ts';
import { verifyRoutes } from './verify-routes.ts';

export const disruptionFeature: Feature = (app, ctx) => {
  changeRoutes(app, ctx);
  rightsRoutes(app, ctx);
  verifyRoutes(app, ctx);
  ctx.hooks.flightChanged.on((change) => recordAnnouncements(ctx, change));
  ctx.hooks.bookingsChanged.on((changes) => queueMails(ctx, changes));
  ctx.jobs.work(DISRUPTION_MAIL, (notice) => mailTravellers(ctx, notice));
};
