import { createAirports } from '@airline/config/airports';
import { explainListenError } from '@airline/config/listen';
import { loadConfig } from '@airline/config/load-config';
import type { Environment } from '@airline/config/read-settings';
import { Registry } from 'prom-client';
import { connectAirline, trackCapabilities } from './adapters/airline/index.ts';
import { createMailer } from './adapters/mail/index.ts';
import { accountsFeature } from './features/accounts/index.ts';
import { airlineFeature } from './features/airline/index.ts';
import { alertsFeature } from './features/alerts/index.ts';
import { bookingsFeature } from './features/bookings/index.ts';
import { checkInFeature } from './features/check-in/index.ts';
import { checkoutFeature } from './features/checkout/index.ts';
import { disruptionFeature } from './features/disruption/index.ts';
import { documentsFeature } from './features/documents/index.ts';
import { feedbackFeature } from './features/feedback/index.ts';
import { liveFeature } from './features/live/index.ts';
import { newsFeature } from './features/news/index.ts';
import { operationsFeature } from './features/operations/index.ts';
import { profileFeature } from './features/profile/index.ts';
import { shoppingFeature } from './features/shopping/index.ts';
import { statusFeature } from './features/status/index.ts';
import { tripsFeature } from './features/trips/index.ts';
import { walletFeature } from './features/wallet/index.ts';
import { webFeature } from './features/web/index.ts';
import { createBus } from './infra/bus.ts';
import { systemClock, type Clock } from './infra/clock.ts';
import type { Context, Feature } from './infra/context.ts';
import { createDatabase } from './infra/database/database.ts';
import type { Driver } from './infra/database/driver.ts';
import { migrate } from './infra/database/migrate.ts';
import { openDriver } from './infra/database/open.ts';
import { Hooks } from './infra/hooks.ts';
import { createApi, type Api } from './infra/http/api.ts';
import { createJobs } from './infra/jobs.ts';
import { createLog, type Log } from './infra/log.ts';
import { serverSettings } from './infra/settings.ts';
import { createThrottle } from './infra/throttle.ts';

/** Listeners run in this order, so bookings follow a flight before anything reacts to it. */
const FEATURES: Feature[] = [
  accountsFeature,
  profileFeature,
  feedbackFeature,
  airlineFeature,
  bookingsFeature,
  tripsFeature,
  shoppingFeature,
  checkoutFeature,
  checkInFeature,
  statusFeature,
  newsFeature,
  alertsFeature,
  liveFeature,
  walletFeature,
  documentsFeature,
  disruptionFeature,
  operationsFeature,
  webFeature,
];

/** Wires every part together. Nothing is read from the database or the airline yet. */
export async function assemble(
  env: Environment,
  driver: Driver,
  log: Log,
  clock: Clock,
): Promise<{ app: Api; ctx: Context }> {
  const settings = serverSettings(env);
  const config = loadConfig(settings.AIRLINE_CONFIG);
  const database = createDatabase(driver);
  const [hooks, metrics] = [new Hooks(), new Registry()];
  const airline = connectAirline(settings, metrics);
  const ctx: Context = {
    ...database,
    settings,
    env,
    config,
    clock,
    log,
    hooks,
    metrics,
    airline,
    airports: createAirports(config.airports),
    jobs: createJobs(driver, database, log),
    bus: createBus(driver, database),
    throttle: createThrottle(database),
    mailer: createMailer({ env, dataDir: settings.DATA_DIR, config, log }),
    capabilities: trackCapabilities({
      airline,
      airlineUrl: settings.AIRLINE_URL ?? '',
      currency: config.currency,
      db: database.db,
      hooks,
      log,
    }),
  };
  const app = await createApi(settings, log, 'Airline Travel Assistant');
  for (const feature of FEATURES) await feature(app, ctx);
  return { app, ctx };
}

export interface ServerOptions {
  env: Environment;
  clock?: Clock;
  /** Awaited once the database is open, before the airline is first called. */
  airlineReady?: Promise<unknown>;
  /** Runs when everything works and no request has been taken yet. */
  beforeListening?: (ctx: Context) => Promise<void>;
}

export interface Server {
  ctx: Context;
  /** Finishes the requests and jobs under way, and then lets go of everything. */
  stop(): Promise<void>;
}

export async function startServer({
  env,
  clock = systemClock,
  airlineReady,
  beforeListening,
}: ServerOptions): Promise<Server> {
  const settings = serverSettings(env);
  const log = createLog(settings);
  await using undo = new AsyncDisposableStack();
  const driver = await openDriver(settings, log);
  undo.defer(() => driver.close());
  const { app, ctx } = await assemble(env, driver, log, clock);
  await migrate(ctx);
  await airlineReady;
  undo.defer(async () => void (await ctx.hooks.stopped.emit(undefined)));
  await ctx.hooks.starting.emit(undefined);
  await ctx.bus.start();
  undo.defer(() => ctx.jobs.stop());
  await ctx.jobs.start();
  await beforeListening?.(ctx);
  undo.defer(() => app.close());
  await app.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 }).catch((error: unknown) => {
    throw explainListenError(error, 'PORT', settings.HOST, settings.PORT);
  });
  const running = undo.move();
  return { ctx, stop: () => running.disposeAsync() };
}
