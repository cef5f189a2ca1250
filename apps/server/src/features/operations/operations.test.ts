import { freePort } from '@airline/testing/free-port';
import { httpClient } from '@airline/testing/http';
import { useStack } from '@airline/testing/stack';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { describeError } from '../../infra/log.ts';
import { throttles } from '../../infra/tables.ts';
import { users } from '../accounts/index.ts';

const metricsPort = await freePort();
const stack = useStack({ env: { METRICS_PORT: `${metricsPort}` } });

test('metrics are served on their own port, and not on the public one', async () => {
  await stack.addTrip(await stack.signUp());
  const { body } = await httpClient(`http://127.0.0.1:${metricsPort}`).get('/metrics');
  expect(body).toMatch(/airline_request_seconds_count\{operation="findBookings",outcome="answered"\} 1/);
  for (const name of ['job_backlog', 'alert_delay_seconds', 'unsettled_payments'])
    expect(body).toContain(`# TYPE ${name}`);
  expect((await stack.guest.get('/metrics')).body).not.toMatch(/# TYPE/);
});

test('it says that it is alive and ready', async () => {
  expect([(await stack.guest.get('/livez')).status, (await stack.guest.get('/healthz')).status]).toEqual([
    200, 200,
  ]);
});

test('the API docs load nothing from outside', async () => {
  const { body } = await stack.guest.get('/docs/');
  const addresses = [...body.matchAll(/(?:src|href)="([^"]+)"/g)].map(
    ([, address]) => new URL(address, `${stack.url}/docs/`),
  );
  expect(addresses.length).toBeGreaterThan(3);
  for (const address of addresses) {
    expect([address.origin, (await stack.guest.get(address.href)).status]).toEqual([stack.url, 200]);
  }
});

test('logs are JSON with request ids, and hold no personal data', async () => {
  const traveller = await stack.signUp({ firstName: 'Solveig', lastName: 'Markerdottir' });
  const trip = await stack.addTrip(traveller, { passengers: [{ lastName: 'Markerdottir' }] });
  const { headers } = await traveller.get(`/v1/trips/${trip.id}?name=Markerdottir`);
  await expect.poll(stack.logs).toContain(`"reqId":"${headers.get('x-request-id')}"`);
  const lines = (await stack.logs())
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/v1/trips/:id', status: 200 }));
  for (const personal of ['Markerdottir', traveller.email, trip.bookingRef, traveller.tokens.access_token]) {
    expect(await stack.logs()).not.toContain(personal);
  }
});

test("a failed query's error is logged without its values", async () => {
  const error = await stack
    .ctx()
    .db.select()
    .from(users)
    .where(eq(users.id, 'Markerdottir'))
    .catch((caught: unknown) => caught);
  expect(String(error)).toContain('Markerdottir');
  expect(JSON.stringify(describeError(error))).toMatch(/SQLSTATE 22P02/);
  expect(JSON.stringify(describeError(error))).not.toContain('Markerdottir');
});

test('a failed transaction undoes its rows and its messages, and cannot call the airline', async () => {
  const { transaction, db, bus, airline } = stack.ctx();
  const heard: string[] = [];
  for (const topic of ['undone', 'kept']) bus.subscribe(topic, () => heard.push(topic));
  const attempt = transaction(async () => {
    await db.insert(throttles).values({ key: 'undone' });
    await bus.publish(['undone']);
    await airline.getCapabilities({});
  });
  await expect(attempt).rejects.toThrow('inside a transaction');
  await transaction(() => bus.publish(['kept']));
  await expect.poll(() => heard).toEqual(['kept']);
  expect(await db.select().from(throttles).where(eq(throttles.key, 'undone'))).toEqual([]);
});

test('expired throttles are cleaned up', async () => {
  const { db, jobs } = stack.ctx();
  await db.insert(throttles).values([
    { key: 'old', expire: Date.now() - 1 },
    { key: 'live', expire: Date.now() + 1e6 },
  ]);
  await jobs.sweep('forget-throttles');
  const keys = (await db.select().from(throttles)).map(({ key }) => key);
  expect([keys.includes('old'), keys.includes('live')]).toEqual([false, true]);
});
