import type { Capabilities } from '@airline/airline-contract/basics';
import type { AirlineApi } from '@airline/airline-contract/operations';
import type { Airports } from '@airline/config/airports';
import type { AirlineConfig } from '@airline/config/load-config';
import type { Environment } from '@airline/config/read-settings';
import type { Registry } from 'prom-client';
import type { Mailer } from '../adapters/mail/index.ts';
import type { Bus } from './bus.ts';
import type { Clock } from './clock.ts';
import type { Database } from './database/database.ts';
import type { Hooks } from './hooks.ts';
import type { Api } from './http/api.ts';
import type { Jobs } from './jobs.ts';
import type { Log } from './log.ts';
import type { Settings } from './settings.ts';
import type { Throttle } from './throttle.ts';

/** What `main.ts` hands to every feature. */
export interface Context extends Database {
  settings: Settings;
  /** For an adapter's own settings, through `readSettings`. */
  env: Environment;
  config: AirlineConfig;
  airports: Airports;
  clock: Clock;
  log: Log;
  jobs: Jobs;
  bus: Bus;
  hooks: Hooks;
  throttle: Throttle;
  metrics: Registry;
  mailer: Mailer;
  /** Throws `AirlineRefusal` or `AirlineUnavailable`, which a route may let through. Never inside a transaction. */
  airline: AirlineApi;
  /** What the airline last said that it offers. Known from `hooks.starting` onward. */
  capabilities(): Capabilities;
}

/** Registers routes, jobs and listeners. Anything that needs the database waits for `ctx.hooks.starting`. */
export type Feature = (app: Api, ctx: Context) => void | Promise<void>;
