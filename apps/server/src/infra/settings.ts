import { resolve } from 'node:path';
import { httpUrl, port, readSettings, type Environment } from '@airline/config/read-settings';
import { z } from 'zod';

const proxies = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')),
  );

const schema = z.object({
  PORT: port.default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrl.refine((url) => URL.parse(url)?.pathname === '/', 'must have no path').optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number('must be a number').int().min(2).default(10),
  AIRLINE_CONFIG: z.string().optional(),
  AIRLINE_URL: httpUrl.optional(),
  AIRLINE_KEY: z.string().optional(),
  AIRLINE_EVENTS_SECRET: z.string().min(16, 'must be 16 characters or more').optional(),
  AIRLINE_TIMEOUT_MS: z.coerce.number('must be a number').int().min(100).default(4000),
  SANDBOX_PORT: port.default(4001),
  SANDBOX_KEY: z
    .string()
    .regex(/^[\x21-\x7e]+$/, 'must be ASCII with no spaces')
    .optional(),
  TRUSTED_PROXIES: proxies.default([]),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  LOG_FILE: z.string().optional(),
});

/** The settings that the whole server shares. An adapter reads its own from the environment. */
export interface Settings extends Omit<z.output<typeof schema>, 'PUBLIC_URL'> {
  /** Where travellers reach the server, with no slash at the end. */
  PUBLIC_URL: string;
}

/** The address at which this machine reaches something that listens on `host`. */
export function localUrl(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

export function serverSettings(env: Environment): Settings {
  const settings = readSettings(schema, env);
  return {
    ...settings,
    DATA_DIR: resolve(settings.DATA_DIR),
    PUBLIC_URL: settings.PUBLIC_URL ?? localUrl(settings.HOST, settings.PORT),
  };
}
