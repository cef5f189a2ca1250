import { DAY, HOUR, instantOf, utcTime } from '@airline/domain/time';
import type { Segment, Trip } from '@airline/domain/trip';
import { useStack } from '@airline/testing/stack';
import type { Traveller } from '@airline/testing/travellers';
import { expect, test, vi } from 'vitest';
import { applyFlightNews, storedFlights } from '../flights/index.ts';
import { tripSchema } from './schemas.ts';

const stack = useStack();

const tripsOf = async (traveller: Traveller, path = '/v1/trips'): Promise<Trip[]> =>
  (await traveller.ok('GET', path)).trips;

function announce({ flightNumber, date, origin }: Segment, news: object) {
  return stack.sandbox.ok('POST', '/sandbox/flight-status', { flightNumber, date, origin, ...news });
}

function checkIn(traveller: Traveller, { id, segments, passengers }: Trip): Promise<Trip> {
  const body = {
    segmentId: segments[0]!.id,
    dangerousGoodsAccepted: true,
    passengers: passengers.map(({ id }) => ({ id })),
  };
  return traveller.ok('POST', `/v1/trips/${id}/check-in`, body);
}

const eventually = (check: () => Promise<unknown>) => vi.waitFor(check, { timeout: 20_000 });

test('a booking is added as it is typed, once, and each error is named', async () => {
  const traveller = await stack.signUp();
  const { bookingRef } = await stack.sell({
    passengers: [{ lastName: 'Hansen' }, { lastName: 'JOERGENSEN' }],
  });
  const add = (reference: string, lastName: string) =>
    traveller.post('/v1/trips', { bookingRef: reference, lastName });

  expect(await add('000000', 'Hansen')).toMatchObject({ status: 404, body: { code: 'booking_not_found' } });
  expect(await add(bookingRef, 'Jensen')).toMatchObject({
    status: 422,
    body: { code: 'name_mismatch', errors: [{ path: 'lastName' }] },
  });
  expect(await add('ABC', 'Hansen')).toMatchObject({
    status: 400,
    body: { errors: [{ path: 'bookingRef', code: 'booking_ref_invalid' }] },
  });
  const typed = ` ${bookingRef.slice(0, 3)} ${bookingRef.slice(3)}`.toLowerCase();
  expect(await add(typed, 'jørgensen ')).toMatchObject({
    status: 201,
    body: { bookingRef, source: 'added', status: 'confirmed' },
  });
  expect(await add(bookingRef, 'Hansen')).toMatchObject({ status: 409, body: { code: 'already_added' } });
  expect(await tripsOf(traveller)).toHaveLength(1);
});

test('a double tap adds one trip', async () => {
  const traveller = await stack.signUp();
  const { bookingRef, lastName } = await stack.sell();
  const replies = await Promise.all(
    [1, 2, 3].map(() => traveller.post('/v1/trips', { bookingRef, lastName })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('guessing is stopped for the guesser, and not for the traveller', async () => {
  const [guesser, traveller] = [await stack.signUp(), await stack.signUp()];
  const { bookingRef, lastName } = await stack.sell();
  const guesses = await Promise.all(
    Array.from({ length: 30 }, () => guesser.post('/v1/trips', { bookingRef, lastName: 'Wrong' })),
  );
  expect(guesses.filter(({ status }) => status === 422).length).toBeLessThanOrEqual(10);
  expect(guesses.filter(({ status }) => status === 429).length).toBeGreaterThanOrEqual(20);
  expect((await traveller.post('/v1/trips', { bookingRef, lastName })).status).toBe(201);
});

test('the stored JSON is exactly what the OpenAPI document says, with text kept as text', async () => {
  const traveller = await stack.signUp();
  const lastName = "Ødegård-O'Sullivan de la Cruz Fernández A";
  await checkIn(traveller, await stack.addTrip(traveller, { passengers: [{ lastName }] }));
  const [trip] = await tripsOf(traveller);
  expect(tripSchema.parse(trip)).toEqual(trip);
  expect(trip!.passengers[0]!.lastName).toBe(lastName);
});

test('a reference and a surname show neither birth dates nor contact details', async () => {
  const traveller = await stack.signUp();
  await stack.addTrip(traveller, {
    passengers: [{ dateOfBirth: '1971-08-23' }],
    contact: { email: traveller.email, phone: '+4740000001' },
  });
  const { bytes, body } = await traveller.get('/v1/trips');
  expect(body.trips[0].verified).toBe(false);
  expect(`${bytes}`).not.toMatch(/1971-08-23|4740000001|@example/);
});

test("a verified e-mail that is the booking's contact shows them, and changes the ETag", async () => {
  const traveller = await stack.signUp();
  await stack.addTrip(traveller, { contact: { email: traveller.email.toUpperCase(), phone: null } });
  const etag = (await traveller.get('/v1/trips')).headers.get('etag')!;
  await stack.ctx().query({
    text: 'update users set email_verified_at = now() where email = $1',
    values: [traveller.email],
  });
  const { body } = await traveller.get('/v1/trips', { 'if-none-match': etag });
  expect(body.trips[0]).toMatchObject({ verified: true, passengers: [{ dateOfBirth: '1985-04-12' }] });
});

test('two accounts share a booking and its passes, and deleting a trip removes one link', async () => {
  const [first, second] = [await stack.signUp(), await stack.signUp()];
  const trip = await stack.addTrip(first);
  await second.ok('POST', '/v1/trips', { bookingRef: trip.bookingRef, lastName: 'Nordmann' });
  const { documents } = await checkIn(first, trip);
  expect((await second.delete(`/v1/trips/${trip.id}`)).status).toBe(404);
  expect((await first.delete(`/v1/trips/${trip.id}`)).status).toBe(204);
  expect(await tripsOf(first)).toEqual([]);
  expect((await tripsOf(second))[0]!.documents).toEqual(documents);
});

test('reads that arrive together each get their own trips', async () => {
  const travellers = await Promise.all(Array.from({ length: 6 }, () => stack.signUp()));
  const trips = await Promise.all(travellers.map((traveller) => stack.addTrip(traveller)));
  const lists = await Promise.all([...travellers, ...travellers].map((traveller) => tripsOf(traveller)));
  expect(lists.map((list) => list.map(({ id }) => id))).toEqual([...trips, ...trips].map(({ id }) => [id]));
});

test('an unchanged read is a 304, until news from the airline reaches the trip', async () => {
  const traveller = await stack.signUp();
  const trip = await stack.addTrip(traveller);
  const known = { 'if-none-match': (await traveller.get('/v1/trips')).headers.get('etag')! };
  expect((await traveller.get('/v1/trips', known)).status).toBe(304);
  await announce(trip.segments[0]!, { gate: 'E15' });
  await eventually(async () =>
    expect((await traveller.get('/v1/trips', known)).body.trips[0].segments[0].gate).toBe('E15'),
  );
});

test('older news never overwrites newer', async () => {
  const traveller = await stack.signUp();
  const { flightId } = (await stack.addTrip(traveller, { flights: [{ inHours: 300 }] })).segments[0]!;
  const record = (await storedFlights(stack.ctx(), [flightId])).get(flightId)!;
  const later = (milliseconds: number, gate: string) => ({
    ...record,
    gate,
    updatedAt: utcTime(instantOf(record.updatedAt) + milliseconds),
  });
  await applyFlightNews(stack.ctx(), [later(2, 'B2')]);
  await applyFlightNews(stack.ctx(), [later(1, 'A1')]);
  expect((await tripsOf(traveller))[0]!.segments[0]!.gate).toBe('B2');
});

test('a cancelled flight makes its pass invalid, and the trip changed or cancelled', async () => {
  const traveller = await stack.signUp();
  const flights = [{}, { origin: 'BGO', destination: 'OSL', inHours: 100 }];
  const trip = await checkIn(traveller, await stack.addTrip(traveller, { flights }));
  await announce(trip.segments[0]!, { status: 'cancelled' });
  await eventually(async () => expect((await tripsOf(traveller))[0]!.status).toBe('changed'));
  const passes = (await tripsOf(traveller))[0]!.documents.filter(({ kind }) => kind === 'boarding_pass');
  expect(passes).toMatchObject([{ valid: false, invalidReason: 'cancelled' }]);
  await announce(trip.segments[1]!, { status: 'cancelled' });
  await eventually(async () => expect((await tripsOf(traveller))[0]!.status).toBe('cancelled'));
});

test('case 4: a reused reference adds a new trip, and the archived one is unchanged', async () => {
  const traveller = await stack.signUp();
  await stack.addTrip(traveller, { bookingRef: 'ABC234', flights: [{ inHours: -2000 }] });
  const archive = await tripsOf(traveller, '/v1/archive');
  await stack.addTrip(traveller, { bookingRef: 'ABC234', flights: [{ destination: 'TOS' }] });
  expect(await tripsOf(traveller)).toMatchObject([
    { bookingRef: 'ABC234', segments: [{ destination: 'TOS' }] },
  ]);
  expect(archive).toMatchObject([{ bookingRef: 'ABC234', segments: [{ destination: 'BGO' }] }]);
  expect(await tripsOf(traveller, '/v1/archive')).toEqual(archive);
});

test('case 6: a 10:00 flight on the day the clocks change opens check-in at 09:00 the day before', async () => {
  const flights = [{ schedDep: '2027-03-28T08:00:00Z', schedArr: '2027-03-28T09:00:00Z' }];
  const { segments } = await stack.addTrip(await stack.signUp(), { flights });
  expect(segments[0]).toMatchObject({
    schedDep: '2027-03-28T10:00:00+02:00',
    checkInOpensAt: '2027-03-27T09:00:00+01:00',
  });
});

test('a trip moves to the archive a day after it arrives, by the clock alone', async () => {
  const traveller = await stack.signUp();
  await stack.addTrip(traveller, { flights: [{ inHours: -24 }] });
  const etag = (await traveller.get('/v1/trips')).headers.get('etag')!;
  expect(await tripsOf(traveller, '/v1/archive')).toEqual([]);
  stack.clock.advance(2 * HOUR);
  expect((await traveller.get('/v1/trips', { 'if-none-match': etag })).body).toEqual({ trips: [] });
  expect(await tripsOf(traveller, '/v1/archive')).toMatchObject([{ status: 'completed' }]);
});

test('a booking that nobody holds is forgotten once it has been flown', async () => {
  const traveller = await stack.signUp();
  const [kept, dropped] = [
    await stack.addTrip(traveller),
    await stack.addTrip(traveller, { passengers: [{ lastName: 'Forgettable' }] }),
  ];
  await traveller.ok('DELETE', `/v1/trips/${dropped.id}`);
  stack.clock.advance(3 * DAY);
  await stack.ctx().jobs.sweep('forget-unheld-bookings');
  expect(await stack.everythingKept()).not.toMatch(/forgettable/i);
  expect(await tripsOf(traveller, '/v1/archive')).toMatchObject([{ id: kept.id }]);
});

test('after a restart under new settings, trips are whole and follow the settings', async () => {
  const traveller = await stack.signUp();
  const before = await checkIn(traveller, await stack.addTrip(traveller));
  await stack.restartServer({ PUBLIC_URL: 'https://travel.example' });
  const [after] = await tripsOf(traveller);
  expect(after!.documents[0]).toEqual({
    ...before.documents[0],
    walletPassUrl: before.documents[0]!.walletPassUrl!.replace(stack.url, 'https://travel.example'),
  });
});
