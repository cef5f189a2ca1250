import type { Feature } from '../../infra/context.ts';
import { followFlight } from './render-again.ts';

export { currentPass, findWalletPass, loadItineraries, storedBookings } from './load-bookings.ts';
export { renewViews } from './render-again.ts';
export { withoutPersonalDetails } from './render-itinerary.ts';
export { outdatedBookings, refreshBooking, saveBooking } from './save-booking.ts';
export { bookings, segments } from './tables.ts';
export { viewKey } from './views.ts';

export const bookingsFeature: Feature = (_app, ctx) => {
  ctx.hooks.flightChanged.on((change) => followFlight(ctx, change));
};
