import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadConfig } from '@airline/config/load-config';
import type { Trip } from '@airline/domain/trip';
import { afterAll, beforeAll } from 'vitest';
import { startSandbox } from '../apps/sandbox/src/start.ts';
import { startServer } from '../apps/server/src/main.ts';
import { testDatabase } from './database.ts';
import { freePort } from './free-port.ts';
import { httpClient } from './http.ts';
import { sellBooking, signUp, type Traveller, type TripPlan } from './travellers.ts';

type Env = Record<string, string | undefined>;

interface StackOptions {
  /** More settings for the server. A function gets the sandbox's address, so that it can put a proxy in between. */
  env?: Env | ((sandboxUrl: string) => Env | Promise<Env>);
  /** False leaves the server to hear of changes by polling. */
  events?: boolean;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** The real server and sandbox in this process, talking over HTTP, on a database of their own and one movable clock. */
export async function startStack({ env: more = {}, events = true }: StackOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'airline-test-'));
  const [database, port] = await Promise.all([testDatabase(dataDir), freePort()]);
  const url = `http://127.0.0.1:${port}`;
  const [key, secret] = ['sandbox-key', 'a secret for signing events'];
  let offset = 0;
  const clock = {
    now: () => Date.now() + offset,
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (time: string) => void (offset = Date.parse(time) - Date.now()),
  };
  const sandbox = await startSandbox({
    dataDir,
    host: '127.0.0.1',
    port: 0,
    key,
    clock,
    config: loadConfig(typeof more === 'function' ? undefined : more.AIRLINE_CONFIG),
    events: events ? { url: `${url}/v1/airline-events`, secret } : null,
  });
  const env = {
    ...database.env,
    PORT: `${port}`,
    DATA_DIR: dataDir,
    LOG_FILE: join(dataDir, 'server.log'),
    AIRLINE_URL: sandbox.url,
    AIRLINE_KEY: key,
    AIRLINE_EVENTS_SECRET: secret,
    ...(typeof more === 'function' ? await more(sandbox.url) : more),
  };
  let server = await startServer({ env, clock });
  const sell = (plan?: TripPlan) => sellBooking({ url: sandbox.url, key }, plan, clock.now());

  return {
    url,
    env,
    clock,
    dataDir,
    /** The server's insides, for running a sweep now or looking in the database. */
    ctx: () => server.ctx,
    guest: httpClient(url),
    /** The sandbox's controls and the airline contract. */
    sandbox: { url: sandbox.url, key, ...httpClient(sandbox.url, key) },
    signUp: (details?: Parameters<typeof signUp>[1]) => signUp(url, details),
    sell,
    async addTrip(traveller: Traveller, plan?: TripPlan): Promise<Trip & { bookingId: string }> {
      const { bookingId, ...proof } = await sell(plan);
      return { ...(await traveller.ok('POST', '/v1/trips', proof)), bookingId };
    },
    logs: () => readFile(env.LOG_FILE, 'utf8'),
    /** Every row of every table, the job queue's too, and the log. */
    async everythingKept(): Promise<string> {
      const { query } = server.ctx;
      const tables = await query<{ name: string }>({
        text: `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`,
      });
      const dumps = await Promise.all(
        tables.rows.map(({ name }) => query({ text: `select t::text from ${name} t` })),
      );
      return JSON.stringify(dumps) + (await readFile(env.LOG_FILE, 'utf8'));
    },
    async restartServer(changes: Env = {}) {
      await server.stop();
      server = await startServer({ env: { ...env, ...changes }, clock });
    },
    async stop() {
      await server.stop();
      await sandbox.stop();
      await database.drop();
      await rm(dataDir, { recursive: true });
    },
  };
}

/** One stack for a test file: `const stack = useStack()` at its top. */
export function useStack(options?: StackOptions): Stack {
  const stack = {} as Stack;
  beforeAll(async () => void Object.assign(stack, await startStack(options)));
  afterAll(() => stack.stop());
  return stack;
}
