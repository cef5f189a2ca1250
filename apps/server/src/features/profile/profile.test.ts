import { utcTime } from '@airline/domain/time';
import { mailsTo, mailTo } from '@airline/testing/outbox';
import { useStack } from '@airline/testing/stack';
import { passenger } from '@airline/testing/travellers';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const stack = useStack();
const TEAM = 'app-team@borealis.example';

test('a change to the profile is tidied, leaves the rest alone and changes the ETag', async () => {
  const traveller = await stack.signUp();
  const before = await traveller.get('/v1/profile');
  const known = { 'if-none-match': before.headers.get('etag')! };
  expect((await traveller.get('/v1/profile', known)).status).toBe(304);
  await traveller.ok('PATCH', '/v1/profile', {
    lastName: ' Smith-Ås ',
    phone: '0047 912 34 567',
    language: 'nb',
  });
  await traveller.ok('PATCH', '/v1/profile', {
    pushEnabled: false,
    email: 'other@example.com',
    emailVerified: true,
  });
  expect((await traveller.get('/v1/profile', known)).body).toEqual({
    ...before.body,
    lastName: 'Smith-Ås',
    phone: '+4791234567',
    language: 'nb',
    pushEnabled: false,
  });
  expect((await traveller.patch('/v1/profile', { phone: 'none' })).body.errors).toEqual([
    { path: 'phone', code: 'phone_invalid' },
  ]);
  expect((await traveller.patch('/v1/profile', { phone: '' })).body.phone).toBeNull();
});

describe('saved passengers', () => {
  const path = '/v1/saved-passengers';

  test('are kept once each, with the type of today, and can be changed and removed', async () => {
    const traveller = await stack.signUp();
    const baby = {
      firstName: 'Ida',
      lastName: 'Nordmann',
      dateOfBirth: utcTime(stack.clock.now()).slice(0, 10),
    };
    const { id } = await traveller.ok('POST', path, baby);
    await traveller.ok('POST', path, passenger.build());
    await traveller.ok('POST', path, { ...passenger.build({ firstName: ' Kari ' }), title: 'ms' });
    expect((await traveller.get(path)).body.passengers).toMatchObject([
      { firstName: 'Kari', title: 'ms', type: 'adult' },
      { firstName: 'Ida', title: null, type: 'infant' },
    ]);
    expect((await traveller.put(`${path}/${id}`, passenger.build())).body.code).toBe('already_saved');
    expect((await traveller.put(`${path}/${id}`, { ...baby, firstName: 'Åse' })).body.firstName).toBe('Åse');
    await traveller.ok('DELETE', `${path}/${id}`);
    expect((await traveller.get(path)).body.passengers).toHaveLength(1);
  });

  test.each([
    [{ dateOfBirth: '2999-01-01' }, 'born_in_future'],
    [{ dateOfBirth: '0000-01-01' }, 'born_too_long_ago'],
    [{ dateOfBirth: '1990-02-30' }, 'invalid'],
    [{ lastName: '李' }, 'name_not_ticketable'],
  ])('%j is refused with %s', async (wrong, code) => {
    const { body } = await (await stack.signUp()).post(path, passenger.build(wrong));
    expect(body.errors).toEqual([{ path: Object.keys(wrong)[0], code }]);
  });

  test('stop at 100, also when saved side by side', async () => {
    const traveller = await stack.signUp();
    const replies = await Promise.all(
      Array.from({ length: 102 }, (_, index) =>
        traveller.post(path, passenger.build({ dateOfBirth: `${1901 + index}-01-01` })),
      ),
    );
    expect(replies.filter(({ body }) => body.code === 'too_many_saved')).toHaveLength(2);
    expect((await traveller.get(path)).body.passengers).toHaveLength(100);
  });
});

describe('feedback', () => {
  test('reaches the app team once, however often it is sent', async () => {
    const traveller = await stack.signUp();
    const message = { id: randomUUID(), category: 'idea', text: 'Show the lounge on a map' };
    await Promise.all([1, 2, 3].map(() => traveller.ok('POST', '/v1/feedback', message)));
    expect((await mailTo(stack.dataDir, TEAM, /lounge/)).text).toContain(`From: ${traveller.email}`);
    await stack.guest.ok('POST', '/v1/feedback', { text: 'Sent after it' });
    expect((await mailTo(stack.dataDir, TEAM, /Sent after it/)).text).toContain('From: A guest');
    expect(await mailsTo(stack.dataDir, TEAM, /lounge/)).toHaveLength(1);
  });

  test('takes 1 to 2,000 characters', async () => {
    const replies = await Promise.all(
      [' ', 'å'.repeat(2000), 'å'.repeat(2001)].map((text) => stack.guest.post('/v1/feedback', { text })),
    );
    expect(replies.map(({ status }) => status)).toEqual([400, 204, 400]);
  });
});

test("the data download holds the account's own data, and no secret", async () => {
  const [traveller, other] = [await stack.signUp(), await stack.signUp()];
  const trip = await stack.addTrip(traveller);
  await other.ok('POST', '/v1/saved-passengers', passenger.build({ firstName: 'Ola' }));
  await traveller.ok('POST', '/v1/saved-passengers', passenger.build());
  await traveller.ok('POST', '/v1/feedback', { text: 'Fine so far' });
  const { body, bytes } = await traveller.get('/v1/profile/data');
  expect(body).toMatchObject({
    profile: { email: traveller.email },
    savedPassengers: [{ firstName: 'Kari' }],
    feedback: [{ text: 'Fine so far' }],
    trips: [{ bookingRef: trip.bookingRef }],
    signIns: [{}],
  });
  expect(`${bytes}`).not.toMatch(/argon2|passwordHash/);
});
