import { addDays } from '@airline/domain/time';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import type { Lookup, Operation } from './api-operations.ts';
import { mailTo } from './outbox.ts';
import type { Stack } from './stack.ts';
import { passenger, type Traveller } from './travellers.ts';
import { changeFlight, checkIn } from './trip-stages.ts';

const CARD = { number: '4242 4242 4242 4242', expiry: '12/45', securityCode: '123' };

export type Owner = Awaited<ReturnType<typeof accountWithEverything>>;

async function verifiedAccount(stack: Stack): Promise<Traveller> {
  const traveller = await stack.signUp();
  const code = new URL((await mailTo(stack.dataDir, traveller.email)).link).searchParams.get('code');
  await traveller.ok('POST', '/v1/account/verify-email', { code });
  return traveller;
}

/** An account that holds one of each thing that has an id, and a real value for every field that the API takes. */
export async function accountWithEverything(stack: Stack) {
  const traveller = await verifiedAccount(stack);
  const { email } = traveller;
  const added = await stack.addTrip(traveller, {
    flights: [{ destination: 'LHR' }],
    contact: { email, phone: null },
  });
  const [segment, passengerId] = [added.segments[0]!, added.passengers[0]!.id];
  const { flightId, flightNumber, origin, destination, date } = segment;
  await checkIn(traveller, added);

  const extras = [{ kind: 'bag', passengerId, flightId, seatCode: null, quantity: 1 }];
  const orderId = randomUUID();
  const order = { kind: 'extras', tripId: added.id, extras, expectedTotalMinor: 0 };
  const { totalMinor } = await traveller.ok('PUT', `/v1/orders/${orderId}`, order);
  const payment = { expectedTotalMinor: totalMinor, method: { kind: 'card', ...CARD } };
  expect((await traveller.ok('POST', `/v1/orders/${orderId}/payment`, payment)).status).toBe('paid');

  const watch = await traveller.ok('POST', '/v1/flight-watches', { flightNumber, date });
  await changeFlight(stack.sandbox, segment, { delayMinutes: 60 });
  const alerts = async () => (await traveller.ok('GET', '/v1/notifications')).notifications;
  await vi.waitFor(
    async () => expect(await alerts()).toContainEqual(expect.objectContaining({ type: 'delay' })),
    { timeout: 20_000 },
  );
  const trip = await traveller.ok('GET', `/v1/trips/${added.id}`);
  const pass = trip.documents.find(
    ({ kind, valid }: { kind: string; valid: boolean }) => kind === 'boarding_pass' && valid,
  );
  const search = `origin=OSL&destination=BGO&date=${addDays(date, 30)}`;
  const offerId: string = (await stack.guest.ok('GET', `/v1/offers?${search}`)).offers[0].id;

  /** By the folder that comes before `{id}` in a route. */
  const ids: Record<string, string> = {
    trips: trip.id,
    orders: orderId,
    'saved-passengers': (await traveller.ok('POST', '/v1/saved-passengers', passenger.build())).id,
    'flight-watches': watch.id,
    notifications: (await alerts())[0].id,
  };
  const values: Record<string, unknown> = {
    ...passenger.build(),
    ...CARD,
    ...{ email, flightId, flightNumber, origin, destination, date, passengerId, orderId, offerId, extras },
    ...{ tripId: trip.id, segmentId: segment.id, documentId: pass.id, bookingRef: trip.bookingRef },
    ...{
      sliceId: segment.sliceId,
      fromSliceId: segment.sliceId,
      alternativeId: offerId,
      offerIds: [offerId],
    },
    ...{
      passportNumber: 'CF1234567',
      passportExpiry: addDays(date, 900),
      passportIssuedOn: addDays(date, -900),
    },
    ...{
      password: 'not the password',
      newPassword: 'a new password',
      grant_type: 'refresh_token',
      refresh_token: 'spent',
    },
    ...{
      from: date,
      nationality: 'NO',
      phone: '+4791234567',
      code: '12345678',
      text: 'Thank you',
      before: '1',
    },
    ...{
      passType: 'pass.example',
      serial: pass.walletSerial,
      deviceId: 'phone',
      pushToken: 'ab12',
      logs: ['A line'],
    },
    token: new URL(pass.walletPassUrl, stack.url).pathname.split('/').at(-1),
  };

  const lookupFor =
    ({ name }: Operation): Lookup =>
    (field) => {
      if (field === '.path.id') return ids[/([\w-]+)\/\{id\}/.exec(name)?.[1] ?? ''];
      if (field === '.body.passengers[].id') return passengerId;
      return values[field.split('.').at(-1)!];
    };
  return { traveller, trip, lookupFor };
}
