import { formatMoney } from '@airline/domain/format';
import { checkIn } from '@airline/testing/trip-stages';
import type { Page } from '@playwright/test';
import {
  button,
  CARDS,
  continueTo,
  freeSeats,
  heading,
  orderIdOn,
  pay,
  reachExtras,
  total,
} from './support/booking.ts';
import { expect, inspect, test } from './support/index.ts';

/** All that the page has kept, as text. */
function everythingStored(page: Page): Promise<string> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('travel');
        opening.onsuccess = () => {
          const entries = opening.result.transaction('entries').objectStore('entries').getAll();
          entries.onsuccess = () =>
            resolve(
              JSON.stringify([entries.result, localStorage, sessionStorage, document.cookie, history.state]),
            );
        };
      }),
  );
}

test('check 5: a declined card shows an error, fails the order, frees the seat and is never stored', async ({
  page,
  traveller,
}) => {
  await reachExtras(page);
  const services = page.waitForRequest(/\/services$/);
  await page.reload();
  const servicesPath = new URL((await services).url()).pathname;
  await button(page, /^Seats/).click();
  await freeSeats(page).first().click();
  const code = /\d+\w/.exec((await button(page, /Kari Nordmann$/).getAttribute('aria-label'))!)![0];
  const seatStatus = async () =>
    new RegExp(`"code":"${code}","status":"(\\w+)"`).exec(
      JSON.stringify(await traveller.ok('GET', servicesPath)),
    )?.[1];
  await button(page, 'Done').click();
  await continueTo(page, 'Payment');
  expect(await seatStatus()).toBe('taken');

  await pay(page, CARDS.declined);
  await expect(page.getByRole('alert').filter({ hasText: 'Your card was declined' })).toBeVisible();
  expect(await traveller.ok('GET', `/v1/orders/${orderIdOn(page)}`)).toMatchObject({ status: 'failed' });
  expect(await seatStatus()).toBe('free');
  await expect(page.getByLabel('Card number')).toHaveValue(CARDS.declined);
  await inspect(page, 'payment-declined');
  const stored = await everythingStored(page);
  expect(stored).toContain(orderIdOn(page));
  expect(stored.replaceAll(' ', '')).not.toContain(CARDS.declined.replaceAll(' ', ''));

  await pay(page);
  await expect(heading(page, 'You’re booked')).toBeVisible();
  expect((await traveller.ok('GET', '/v1/trips')).trips).toMatchObject([
    { ancillaries: [{ seatCode: code }] },
  ]);
  expect((await everythingStored(page)).replaceAll(' ', '')).not.toContain(CARDS.pays.replaceAll(' ', ''));
});

test('check 12: two bags after check-in cost twice one, and the pass is reissued', async ({
  page,
  product,
  traveller,
}) => {
  const trip = await checkIn(traveller, await product.addTrip(traveller));
  const [{ bagPriceMinor }] = (await traveller.ok('GET', `/v1/trips/${trip.id}/services`)).services;
  const price = formatMoney(2 * bagPriceMinor, trip.currency, 'en');
  await page.goto(`/trips/${trip.id}/extras`);
  await button(page, /^Bags/).click();
  await button(page, 'More: Kari Nordmann').click();
  await button(page, 'More: Kari Nordmann').click();
  await inspect(page, 'extras-bags');
  await button(page, 'Done').click();
  await expect(total(page)).toContainText(price);
  await continueTo(page, 'Payment');
  await expect(button(page, /^Pay /)).toContainText(price);
  await pay(page);
  await expect(heading(page, 'Extras added')).toBeVisible();
  await inspect(page, 'confirmation-extras');

  const [{ documents }] = (await traveller.ok('GET', '/v1/trips')).trips as [typeof trip];
  const old = trip.documents.find(({ kind }) => kind === 'boarding_pass')!;
  const fresh = documents.find(({ kind, valid }) => kind === 'boarding_pass' && valid)!;
  expect(fresh.checkedBags).toBe(old.checkedBags + 2);
  await button(page, 'View boarding pass').click();
  await expect(page).toHaveURL(`/pass/${fresh.id}`);
  await expect(page.getByText('Boarding pass').filter({ visible: true }).first()).toBeVisible();

  await page.goto(`/trips/${trip.id}/extras`);
  await button(page, /^Bags/).click();
  await button(page, 'More: Kari Nordmann').click();
  await expect(button(page, 'More: Kari Nordmann')).toBeDisabled();
});

test('case 19: the reply is lost, the app is killed, and trying again gives one charge and one booking', async ({
  page,
  traveller,
}) => {
  await reachExtras(page);
  await continueTo(page, 'Payment');
  await expect(page.getByLabel('Card number')).toBeVisible();
  await page.route('**/v1/orders/**', async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await pay(page);
  await expect(heading(page, 'Checking your payment')).toBeVisible();
  await inspect(page, 'payment-checking');

  await page.goto('/book');
  await expect(page.getByText('Checking your payment')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Your payment went through')).toBeVisible();

  await page.goto('/book/extras');
  await continueTo(page, 'You’re booked');
  expect((await traveller.ok('GET', '/v1/orders')).orders).toMatchObject([{ status: 'paid' }]);
  expect((await traveller.ok('GET', '/v1/trips')).trips).toHaveLength(1);
});

test('a changed price must be accepted, and the bank is then asked with 3-D Secure', async ({
  page,
  traveller,
}) => {
  // The traveller saw the fares before they rose by 100 kroner.
  await page.route('**/v1/offers?*', async (route) => {
    const json = await (await route.fetch()).json();
    for (const { prices } of json.offers) prices.adult -= 10_000;
    await route.fulfill({ json });
  });
  await reachExtras(page);
  await continueTo(page, 'Payment');
  const { totalMinor, currency } = await traveller.ok('GET', `/v1/orders/${orderIdOn(page)}`);
  const [was, now] = [totalMinor - 10_000, totalMinor].map((amount) => formatMoney(amount, currency, 'en'));
  await expect(page.getByText(`It was ${was} and is now ${now}.`)).toBeVisible();
  await expect(button(page, /^Pay /)).toBeHidden();
  await inspect(page, 'payment-price-changed');
  await button(page, /^Accept /).click();

  await pay(page, CARDS.challenged);
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(heading(page, 'You’re booked')).toBeVisible();
  expect((await traveller.ok('GET', '/v1/orders')).orders).toMatchObject([{ status: 'paid', totalMinor }]);
});

test('a seat that someone else takes first is named, and dropped from the total', async ({
  page,
  product,
  traveller,
}) => {
  const trip = await product.addTrip(traveller, { flights: [{ inHours: 50 }] });
  const { flightNumber, flightId, schedDep, schedArr } = trip.segments[0]!;
  const rival = await product.signUp();
  const rivalTrip = await product.addTrip(rival, { flights: [{ flightNumber, schedDep, schedArr }] });
  await page.goto(`/trips/${trip.id}/extras`);
  await button(page, /^Seats/).click();
  await button(page, /^Seat 1A/).click();
  await button(page, 'Done').click();

  const extras = [
    { kind: 'seat', passengerId: rivalTrip.passengers[0]!.id, flightId, seatCode: '1A', quantity: 1 },
  ];
  await rival.ok('PUT', `/v1/orders/${crypto.randomUUID()}`, {
    kind: 'extras',
    tripId: rivalTrip.id,
    extras,
    expectedTotalMinor: 0,
  });
  await button(page, 'Continue').click();
  await expect(page.getByText('Seat 1A is no longer available for Kari.')).toBeVisible();
  await expect(total(page)).toContainText(formatMoney(0, trip.currency, 'en'));
  await expect(button(page, 'Continue')).toBeDisabled();
});
