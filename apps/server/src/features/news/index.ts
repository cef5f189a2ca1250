import { httpUrl, readSettings } from '@airline/config/read-settings';
import { z } from 'zod';
import { createAvinorFeed } from '../../adapters/flight-status/avinor-feed.ts';
import type { Feature } from '../../infra/context.ts';
import { refreshBooking } from '../bookings/index.ts';
import { pollAirports } from './airport-news.ts';
import { BOOKING_NEWS, pollBookings } from './booking-news.ts';
import { pollFlights } from './poll-flights.ts';
import { eventRoutes } from './routes.ts';

const newsSettings = z.object({
  AIRLINE_POLL_SECONDS: z.coerce.number('must be a number').int().min(1).max(3600).default(20),
  AVINOR_URL: httpUrl.default('https://asrv.avinor.no/XmlFeed/v1.0'),
});

export const newsFeature: Feature = async (app, ctx) => {
  const settings = readSettings(newsSettings, ctx.env);
  await eventRoutes(app, ctx);
  ctx.jobs.work(BOOKING_NEWS, ({ bookingId }) => refreshBooking(ctx, bookingId));
  ctx.jobs.every('poll-flights', settings.AIRLINE_POLL_SECONDS, () => pollFlights(ctx));
  ctx.jobs.every('poll-bookings', settings.AIRLINE_POLL_SECONDS, () => pollBookings(ctx));

  if (ctx.config.flightStatus.source === 'avinor') {
    const feed = createAvinorFeed(settings.AVINOR_URL, ctx.config.brand.code);
    ctx.jobs.every('poll-airports', 30, () => pollAirports(ctx, feed));
  }
};
