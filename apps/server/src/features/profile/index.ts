import type { Feature } from '../../infra/context.ts';
import { getProfile } from './profile.ts';
import { profileRoutes, savedPassengerRoutes } from './routes.ts';
import { listPassengers } from './saved-passengers.ts';

export const profileFeature: Feature = (app, ctx) => {
  profileRoutes(app, ctx);
  savedPassengerRoutes(app, ctx);
  ctx.hooks.exportingAccount.on(async ({ id }) => ({
    profile: await getProfile(ctx, id),
    savedPassengers: await listPassengers(ctx, id),
  }));
};
