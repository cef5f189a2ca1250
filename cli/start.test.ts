import { mkdtempSync, rmSync } from 'node:fs';
import { connect } from 'node:net';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { version } from '@airline/config/version';
import { checkInStatus, windowOf } from '@airline/domain/check-in-window';
import type { Trip } from '@airline/domain/trip';
import { freePort } from '@airline/testing/free-port';
import { httpClient } from '@airline/testing/http';
import { launchCommand, startProduct, type Launched } from '@airline/testing/product';
import { afterAll, beforeAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'airline-start-'));
const env = {
  DATA_DIR: join(folder, 'data'),
  PORT: `${await freePort()}`,
  SANDBOX_PORT: `${await freePort()}`,
};
const url = `http://127.0.0.1:${env.PORT}`;
let product: Launched;

beforeAll(async () => void (product = await startProduct(env)));
afterAll(async () => {
  await product.stop();
  rmSync(folder, { recursive: true });
});

const printed = (label: string) => new RegExp(`${label}: +(.+)`).exec(product.output())![1]!;

async function demoTrips(): Promise<Trip[]> {
  const credentials = { email: printed('Demo email'), password: printed('Demo password') };
  const demo = httpClient(url, (await httpClient(url).ok('POST', '/v1/sign-in', credentials)).access_token);
  return [...(await demo.ok('GET', '/v1/trips')).trips, ...(await demo.ok('GET', '/v1/archive')).trips];
}

function stageOf(trip: Trip): string {
  const [segment] = trip.segments;
  if (trip.status === 'completed') return 'past';
  if (segment!.flightStatus === 'delayed') return 'delayed';
  return checkInStatus(
    windowOf(segment!),
    trip.documents.some(({ kind }) => kind === 'boarding_pass'),
    Date.now(),
  );
}

test('it prints the addresses, and a demo account with a trip at each stage', async () => {
  expect(printed('App')).toBe(url);
  expect(
    (await httpClient(printed('Sandbox airline'), printed('Sandbox key')).get('/capabilities')).status,
  ).toBe(200);
  expect((await demoTrips()).map(stageOf)).toEqual(['checked_in', 'delayed', 'open', 'not_open', 'past']);
});

test.each([
  [
    'a second process on the data folder',
    { PORT: '1', SANDBOX_PORT: '2' },
    /^Another process is using .*DATA_DIR/,
  ],
  ['a busy port', { DATA_DIR: join(folder, 'other') }, /^Port \d+ is in use.* PORT /],
  ['a bad setting', { PORT: 'eighty' }, /^Bad setting PORT: must be a port number/],
  ['a missing configuration', { AIRLINE_CONFIG: join(folder, 'none.json') }, /^Cannot read .*none\.json/],
])('%s gets one clear line', async (_, changes, line) => {
  const second = launchCommand(['start'], { ...env, ...changes });
  expect(await second.exited).toBe(1);
  expect(second.output().trim().split('\n')).toEqual([expect.stringMatching(line)]);
});

test('Ctrl-C stops everything, and a restart keeps all data', async () => {
  const summary = (trips: Trip[]) =>
    trips.map(({ id, bookingRef, documents }) => ({ id, bookingRef, documents }));
  const [before, key] = [await demoTrips(), printed('Sandbox key')];
  expect(await product.stop('SIGINT')).toBe(0);
  for (const port of [env.PORT, env.SANDBOX_PORT]) {
    await expect(once(connect(Number(port), '127.0.0.1'), 'connect')).rejects.toThrow('ECONNREFUSED');
  }
  product = await startProduct(env);
  expect(summary(await demoTrips())).toEqual(summary(before));
  const atTheAirline = await httpClient(`http://127.0.0.1:${env.SANDBOX_PORT}`, key).ok(
    'GET',
    `/bookings?bookingRef=${before[0]!.bookingRef}`,
  );
  expect(atTheAirline.bookings).toHaveLength(1);
});

test('--version and --help answer', async () => {
  const [asked, help] = [launchCommand(['--version'], {}), launchCommand(['--help'], {})];
  expect([await asked.exited, await help.exited]).toEqual([0, 0]);
  expect(asked.output().trim()).toBe(version);
  for (const command of ['start', 'init', 'rotate-keys']) expect(help.output()).toContain(command);
});
