import {
  exampleCalls,
  perform,
  readOperations,
  unlimited,
  type Operation,
} from '@airline/testing/api-operations';
import { badCalls } from '@airline/testing/bad-input';
import { httpClient } from '@airline/testing/http';
import { accountWithEverything, type Owner } from '@airline/testing/real-ids';
import { useStack } from '@airline/testing/stack';
import { beforeAll, describe, expect, test } from 'vitest';
import { throttles } from './infra/tables.ts';

const stack = useStack();

/** Opening a route to guests is a decision, so it is made twice: in the route, and here. */
const OPEN_TO_GUESTS = [
  /^GET \/(livez|healthz|v1\/openapi.json|v1\/airline)$/,
  /^POST \/v1\/(accounts|sign-in|sign-out|oauth\/token|forgot-password|reset-password|feedback)$/,
  /^GET \/v1\/(offers|offers\/\{offerId\}\/services|lowest-fares|flights|flights\/\{flightId\})$/,
  /^GET \/v1\/wallets(\/icon.png)?$/,
  // These carry a secret of their own.
  /^GET \/v1\/wallet-passes\/\{token\}/,
  / \/v1\/apple-wallet\/v1\//,
  /^POST \/v1\/airline-events$/,
];

/** Its body is read only once the airline's signature has been checked. */
const SIGNED_BY_AIRLINE = 'POST /v1/airline-events';

let operations: Operation[];
let owner: Owner;
let stranger: Owner;

beforeAll(async () => {
  // Removals go last, so that the ids are still real for the rest.
  const rank = ({ name }: Operation) =>
    name.startsWith('DELETE') ? 1000 - name.length : Number(name.endsWith('/cancellation'));
  operations = (await readOperations(stack.guest)).sort((one, other) => rank(one) - rank(other));
  [owner, stranger] = await Promise.all([accountWithEverything(stack), accountWithEverything(stack)]);
});

const forAccounts = () => operations.filter(({ guests }) => !guests);
const withIds = () => forAccounts().filter(({ name }) => name.includes('{'));
const callsOf = (account: Owner, operation: Operation) =>
  exampleCalls(operation, account.lookupFor(operation));
const dataOf = ({ traveller }: Owner) => traveller.ok('GET', '/v1/profile/data');

describe('every route of the OpenAPI document', () => {
  test('is open to guests only by intent', () => {
    const open = operations.filter(({ guests }) => guests).map(({ name }) => name);
    expect(open.filter((name) => !OPEN_TO_GUESTS.some((allowed) => allowed.test(name)))).toEqual([]);
  });

  test('states a limit for each text and list that it takes', () => {
    const fromTravellers = operations.filter(({ name }) => name !== SIGNED_BY_AIRLINE);
    expect(fromTravellers.flatMap(({ name, input }) => unlimited(input, `${name} `))).toEqual([]);
  });

  test("refuses a missing token, a made-up one and a deleted account's", async () => {
    const deleted = await stack.signUp();
    await deleted.ok('GET', '/v1/trips');
    await deleted.ok('POST', '/v1/account/delete', { password: deleted.password });
    expect(forAccounts().length).toBeGreaterThan(40);
    for (const operation of forAccounts()) {
      for (const client of [stack.guest, httpClient(stack.url, 'made.up.token'), deleted]) {
        const { status } = await perform(client, operation, callsOf(owner, operation)[0]!);
        expect.soft(status, operation.name).toBe(401);
      }
    }
  });

  test("refuses another account's ids in the address, as if they did not exist", async () => {
    const before = await dataOf(owner);
    for (const operation of withIds()) {
      for (const call of callsOf(owner, operation)) {
        const { status, body } = await perform(stranger.traveller, operation, call);
        expect.soft([status, body.code], operation.name).toEqual([404, 'not_found']);
      }
    }
    expect(await dataOf(owner)).toEqual(before);
  });

  test("refuses another account's ids beside the caller's own", async () => {
    const before = await dataOf(owner);
    for (const operation of withIds()) {
      const [theirs, own] = [owner.lookupFor(operation), stranger.lookupFor(operation)];
      const isPrivate = (field: string) => /(tripId|passengerId|documentId|passengers\[\]\.id)$/.test(field);
      const mixed = exampleCalls(operation, (field) => {
        if (field === '.path.orderId' && operation.name.startsWith('PUT')) return crypto.randomUUID();
        return (isPrivate(field) ? theirs : own)(field);
      });
      const secrets = [owner.trip.id, owner.trip.passengers[0].id, theirs('documentId')].map(
        (id) => `"${id}"`,
      );
      for (const call of mixed.filter((each) => secrets.some((id) => JSON.stringify(each).includes(id)))) {
        const { status, bytes } = await perform(stranger.traveller, operation, call);
        // A new booking's passenger ids are the caller's own labels, and name nobody.
        if ((call.body as { kind?: string } | undefined)?.kind === 'booking') continue;
        expect
          .soft(Math.floor(status / 100), `${operation.name} gave ${status} ${bytes.subarray(0, 200)}`)
          .toBe(4);
      }
    }
    expect(await dataOf(owner)).toEqual(before);
  });

  test('knows those same ids and bodies when their owner sends them, so the refusals above were real', async () => {
    for (const operation of withIds()) {
      const { status, body } = await perform(owner.traveller, operation, callsOf(owner, operation)[0]!);
      expect.soft(status, operation.name).toBeLessThan(500);
      expect
        .soft(['not_found', 'invalid_request'], `${operation.name}: ${body.detail}`)
        .not.toContain(body.code);
    }
  });

  test('answers bad input with a 4xx, and never with a 5xx', { timeout: 240_000 }, async () => {
    const faults: string[] = [];
    for (const operation of operations.filter(({ name }) => name !== SIGNED_BY_AIRLINE)) {
      const client = operation.guests ? stack.guest : stranger.traveller;
      for (const { what, call, mustBeRefused } of callsOf(stranger, operation).flatMap(badCalls)) {
        // A repeat of an order's id gives the same order, with the body unread.
        if (operation.name === 'PUT /v1/orders/{orderId}' && !what.includes('.path'))
          call.path = { orderId: crypto.randomUUID() };
        let { status } = await perform(client, operation, call);
        if (status === 429) {
          await stack.ctx().db.delete(throttles);
          ({ status } = await perform(client, operation, call));
        }
        if (status >= 500 || (mustBeRefused && status < 400))
          faults.push(`${operation.name}: ${what} gave ${status}`);
      }
    }
    expect(faults).toEqual([]);
  });

  test('refuses a body that is too large, broken or of another type', async () => {
    const json = { 'content-type': 'application/json' };
    for (const operation of operations.filter(({ input, form }) => input.properties?.body && !form)) {
      const raw = (body: string, headers: Record<string, string>) => {
        const send = (method: string, url: string) => stranger.traveller.send(method, url, body, headers);
        const call = operation.name.includes('{')
          ? callsOf(stranger, operation)[0]!
          : { path: {}, query: {} };
        return perform({ ...stranger.traveller, send }, operation, call).then(({ status }) =>
          Math.floor(status / 100),
        );
      };
      const statuses = [
        await raw('{"cut', json),
        await raw('{"__proto__":{"admin":true}}', json),
        await raw('['.repeat(100_000) + ']'.repeat(100_000), json),
        await raw('a=b', { 'content-type': 'application/x-www-form-urlencoded' }),
      ];
      expect.soft(statuses, operation.name).toEqual([4, 4, 4, 4]);
    }
    expect((await stack.guest.post('/v1/feedback', { text: 'x'.repeat(300_000) })).body.code).toBe(
      'too_large',
    );
  });
});

test('deletion leaves nothing of an account but its orders, which are detached', async () => {
  const { traveller, lookupFor } = await accountWithEverything(stack);
  const { id } = await traveller.ok('GET', '/v1/profile');
  await traveller.ok('POST', '/v1/feedback', { text: 'Goodbye' });
  expect((await traveller.post('/v1/account/delete', { password: 'wrong' })).status).toBe(403);
  await traveller.ok('POST', '/v1/account/delete', { password: traveller.password });

  const { query } = stack.ctx();
  const tables = await query<{ name: string }>({
    text: `select tablename as name from pg_tables where schemaname = 'public'`,
  });
  const holding = async (text: unknown) => {
    const finds = tables.rows.map(async ({ name }) => {
      const { rows } = await query({
        text: `select 1 from ${name} t where strpos(t::text, $1) > 0`,
        values: [text],
      });
      return rows.length > 0 ? [name] : [];
    });
    return (await Promise.all(finds)).flat();
  };
  expect(await holding(id)).toEqual([]);
  expect(await holding(traveller.email)).toEqual([]);
  expect(await holding(lookupFor(operations[0]!)('orderId'))).toContain('orders');
  expect((await stack.guest.post('/v1/accounts', traveller)).status).toBe(201);
});

describe('headers', () => {
  test('data is never cached, sniffed or framed, errors included', async () => {
    for (const { headers } of [
      await stranger.traveller.get('/v1/profile'),
      await stack.guest.get('/v1/profile'),
    ]) {
      expect(Object.fromEntries(headers)).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      });
    }
  });

  test.each(['/sign-in', '/shared/made-up'])(
    'the page %s runs only our own scripts, and sends no referrer',
    async (path) => {
      const { headers } = await stack.guest.get(path);
      const policy = headers.get('content-security-policy')!;
      expect(policy).toMatch(/default-src 'none'.*frame-ancestors 'none'/);
      expect(/script-src[^;]*/.exec(policy)?.[0] ?? '').not.toMatch(/'unsafe-(inline|eval)'|\*|https?:/);
      expect(headers.get('referrer-policy')).toBe('no-referrer');
    },
  );

  test('no other site may read the API', async () => {
    const { headers } = await stack.guest.send('OPTIONS', '/v1/oauth/token', undefined, {
      origin: 'https://elsewhere.example',
      'access-control-request-method': 'POST',
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });

  test("a caller's address is believed only from a configured proxy, and https brings HSTS and a Secure cookie", async () => {
    async function elevenGuesses(forwardedFor: (index: number) => string) {
      const guess = { email: `${crypto.randomUUID()}@example.com`, password: 'a guess' };
      const send = (_: unknown, index: number) =>
        stack.guest.post('/v1/sign-in', guess, { 'x-forwarded-for': forwardedFor(index) });
      return (await Promise.all(Array.from({ length: 11 }, send))).some(({ status }) => status === 429)
        ? 'throttled'
        : 'open';
    }
    expect(await elevenGuesses((index) => `198.51.100.${index}`)).toBe('throttled');
    await stack.restartServer({ TRUSTED_PROXIES: '127.0.0.1', PUBLIC_URL: 'https://app.example' });
    expect(await elevenGuesses((index) => `198.51.100.${index}`)).toBe('open');
    expect(await elevenGuesses((index) => `198.51.100.${index}, 203.0.113.7`)).toBe('throttled');

    const { headers } = await stack.guest.post('/v1/sign-in', stranger.traveller, {
      'x-refresh-cookie': '1',
    });
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=\d+/);
    expect(headers.get('set-cookie')).toContain('; Secure');
  });
});
