import { addDays } from '@airline/domain/time';
import { asTypedDate } from '@airline/domain/typed-date';
import type { Locator } from '@playwright/test';
import {
  button,
  CARDS,
  chooseFlights,
  continueTo,
  fares,
  fillPassenger,
  fillSearch,
  freeSeats,
  heading,
  inDays,
  pay,
  pickDay,
  reachExtras,
  total,
  typeAirport,
} from './support/booking.ts';
import { expect, inspect, test } from './support/index.ts';

test('check 3: two adults may search with two infants, and one adult may not', async ({ page }) => {
  await page.goto('/book');
  await expect(button(page, 'Search flights')).toBeVisible();
  await inspect(page, 'search-empty');
  await fillSearch(page, { back: inDays(24), more: ['Adults', 'Infants', 'Infants'] });
  await inspect(page, 'search');
  await button(page, 'Search flights').click();
  await expect(fares(page).first()).toBeVisible();
  await inspect(page, 'results');
  await button(page, 'Compare fares').click();
  await expect(heading(page, 'What each fare includes')).toBeVisible();
  await inspect(page, 'results-fares');
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await button(page, 'Fewer: Adults').click();
  await button(page, 'Search flights').click();
  await expect(page.getByRole('alert')).toContainText('cannot be more infants than adults');
  await expect(page).toHaveURL(/\/book$/);
});

test('check 4: a guest signs in halfway, loses nothing to a reload, and books', async ({ page, product }) => {
  const traveller = await product.signUp();
  await chooseFlights(page);
  await button(page, 'Sign in').click();
  await page.getByLabel('Email').fill(traveller.email);
  await page.getByLabel('Password').fill(traveller.password);
  await button(page, 'Sign in').click();

  await expect(page.getByLabel('First name')).toHaveValue('Kari');
  await fillPassenger(page, 'Adult 1', 'Bjørn', 'Smith-Ås', '04/12/1985');
  await expect(page.getByText('SMITH AAS / BJOERN')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('That could be two dates');
  await inspect(page, 'passengers-error');
  await page.getByLabel('Date of birth').fill('12041985');
  await continueTo(page, 'Extras');

  await page.reload();
  await button(page, 'Back').click();
  await expect(page.getByLabel('Last name')).toHaveValue('Smith-Ås');
  await continueTo(page, 'Extras');
  await continueTo(page, 'Payment');
  await inspect(page, 'payment');
  await pay(page);

  await expect(heading(page, 'You’re booked')).toBeVisible();
  const { trips } = await traveller.ok('GET', '/v1/trips');
  expect(trips).toMatchObject([{ source: 'booked_in_app', passengers: [{ dateOfBirth: '1985-04-12' }] }]);
  await expect(page.getByTestId('booking-ref')).toHaveText(trips[0].bookingRef);
  await expect(page.getByText('Bergen', { exact: true }).filter({ visible: true })).toBeVisible();
  await inspect(page, 'confirmation');
  await button(page, 'Done').click();
  await expect(heading(page, 'Trips')).toBeVisible();
  await expect(page.getByText(trips[0].bookingRef).filter({ visible: true })).toBeVisible();
});

test('case 25: an infant who turns two before the return is caught, and has a seat home', async ({
  page,
  traveller,
}) => {
  // A birthday on 29 February would fall on another day.
  const back = inDays(27).endsWith('02-29') ? inDays(28) : inDays(27);
  const born = `${Number(back.slice(0, 4)) - 2}${back.slice(4)}`;
  await chooseFlights(page, { back, more: ['Infants'] });
  await fillPassenger(page, 'Adult 1', 'Kari', 'Nordmann', '12.04.1985');
  const onLap = await total(page).innerText();
  await fillPassenger(page, 'Infant 1', 'Emma', 'Nordmann', asTypedDate(born));
  await expect(page.getByText('Emma turns 2 during the trip')).toBeVisible();
  await expect(
    page.getByRole('radiogroup', { name: 'On the lap of' }).getByRole('radio', { name: 'Kari' }),
  ).toBeChecked();
  expect(await total(page).innerText()).not.toBe(onLap);
  await inspect(page, 'passengers-infant');
  await continueTo(page, 'Extras');

  await button(page.getByRole('group', { name: 'Bergen to Oslo' }), /^Seats/).click();
  await button(page, 'Suggest seats').click();
  await expect(button(page, /^Seat .*Emma Nordmann$/)).toBeVisible();
  await button(page, 'Done').click();
  await inspect(page, 'extras');
  await continueTo(page, 'Payment');
  await pay(page);
  await expect(heading(page, 'You’re booked')).toBeVisible();

  const [trip] = (await traveller.ok('GET', '/v1/trips')).trips;
  const emma = trip.passengers[1].id;
  expect(trip.segments).toMatchObject([
    { travellers: [{}, { type: 'infant' }] },
    { travellers: [{}, { type: 'child' }] },
  ]);
  expect(trip.ancillaries).toContainEqual(
    expect.objectContaining({ kind: 'seat', passengerId: emma, segmentId: trip.segments[1].id }),
  );
});

test('case 9: Saturday 00:30 says to go on Friday evening, before payment', async ({
  page,
  product,
  traveller: _,
}) => {
  const saturday = addDays(inDays(14), 6 - new Date(inDays(14)).getUTCDay());
  // Reykjavík keeps UTC all year.
  const night = {
    origin: 'KEF',
    destination: 'BGO',
    schedDep: `${saturday}T00:30:00Z`,
    schedArr: `${saturday}T02:50:00Z`,
  };
  await product.sell({ flights: [night] });
  await fillSearch(page, { out: saturday });
  await button(page, /^From:/).click();
  await typeAirport(page, 'reykjavik');
  await button(page, 'Search flights').click();
  const advice = page.getByText('go to the airport on Friday evening').filter({ visible: true });
  await expect(advice).toBeVisible();
  await page
    .getByRole('group', { name: /00:30$/ })
    .getByRole('button')
    .first()
    .click();
  await page.getByLabel('Date of birth').fill('12.04.1985');
  await continueTo(page, 'Extras');
  await continueTo(page, 'Payment');
  await expect(advice).toContainText('Saturday 00:30');
});

test('the seat map says why a seat is refused, and warns before a child is left alone', async ({
  page,
  traveller: _,
}) => {
  await chooseFlights(page, { to: 'new york', out: inDays(60), more: ['Children'] });
  await fillPassenger(page, 'Adult 1', 'Kari', 'Nordmann', '12.04.1985');
  await fillPassenger(page, 'Child 1', 'Ola', 'Nordmann', asTypedDate(inDays(-1500)));
  await continueTo(page, 'Extras');
  await button(page, /^Seats/)
    .first()
    .click();
  await freeSeats(page).first().click();
  await button(page, /exit row, Not allowed/)
    .first()
    .click();
  await expect(page.getByRole('alert').filter({ hasText: 'Ola cannot sit in an exit row' })).toBeVisible();
  await inspect(page, 'seats-wide-body');

  await freeSeats(page).last().click();
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toContainText('Ola has no adult in the next seat');
  await button(page, 'Change seats').click();
  await button(page, 'Suggest seats').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Seats/).first()).toContainText(/(\d+)[A-K], \1[A-K]/);
});

test('a returning traveller books one way in at most 10 taps', async ({ page, product, traveller }) => {
  await product.addTrip(traveller, { flights: [{ inHours: 100 }] });
  await traveller.ok('POST', '/v1/saved-passengers', {
    title: 'ms',
    firstName: 'Kari',
    lastName: 'Nordmann',
    dateOfBirth: '1985-04-12',
  });
  await page.addInitScript(() =>
    addEventListener('pointerdown', () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1), true),
  );
  await page.goto('/trips');
  await page.getByRole('tab', { name: 'Book' }).click();
  await page.getByRole('radio', { name: 'One-way' }).click();
  await button(page, /^To:/).click();
  await typeAirport(page, 'Bergen');
  await pickDay(page, inDays(3));
  await button(page, 'Search flights').click();
  await fares(page).first().click();
  await continueTo(page, 'Extras');
  await continueTo(page, 'Payment');
  await pay(page);
  await expect(heading(page, 'You’re booked')).toBeVisible();
  const taps = Number(await page.evaluate(() => sessionStorage.taps));
  expect(taps).toBeGreaterThanOrEqual(9);
  expect(taps).toBeLessThanOrEqual(10);
});

test('a whole booking, seat included, needs only a keyboard', async ({ page, traveller }) => {
  const { keyboard } = page;
  async function tabTo(target: Locator) {
    await expect(target).toBeEnabled();
    const focused = () => target.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 60 && !(await focused()); presses++) await keyboard.press('Tab');
    await expect(target).toBeFocused();
  }
  async function use(target: Locator, typed?: string) {
    await tabTo(target);
    await (typed ? keyboard.type(typed) : keyboard.press('Enter'));
  }
  await page.goto('/book');
  await use(page.getByRole('radio', { name: 'One-way' }), ' ');
  await use(button(page, /^From:/));
  await use(page.getByRole('textbox'), 'oslo\n');
  await use(page.getByRole('textbox'), 'bgo\n');
  await tabTo(page.getByRole('dialog').locator('[aria-pressed][tabindex="0"]'));
  await keyboard.press('PageDown');
  await keyboard.press('Enter');
  await use(button(page, 'Search flights'));
  await use(fares(page).first());
  await use(page.getByLabel('Date of birth'), '12041985');
  await use(button(page, 'Continue'));
  await use(button(page, /^Seats/));

  await tabTo(button(page, /^Seat \d/).first());
  const focusedSeat = async () => (await page.locator(':focus').getAttribute('aria-label')) ?? '';
  for (let step = 0; step < 60 && !/Available/.test(await focusedSeat()); step++)
    await keyboard.press('ArrowDown');
  const seatCode = /\d+\w/.exec(await focusedSeat())![0];
  await keyboard.press('Enter');
  await inspect(page, 'seats');
  await use(button(page, 'Done'));
  await expect(heading(page, 'Extras')).toBeVisible();
  await use(button(page, 'Continue'));
  await use(page.getByLabel('Card number'), CARDS.pays);
  await use(page.getByLabel('Expiry date'), `12/${new Date().getFullYear() + 3}`);
  await use(page.getByLabel('Security code'), '737\n');

  await expect(heading(page, 'You’re booked')).toBeVisible();
  expect((await traveller.ok('GET', '/v1/trips')).trips).toMatchObject([{ ancillaries: [{ seatCode }] }]);
});

test('offline, a booking cannot go on, and says why', async ({ page, context, traveller: _ }) => {
  await reachExtras(page);
  await expect(button(page, /^Bags/)).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText('You are offline').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await expect(button(page, /^Bags/)).toBeDisabled();
  await button(page, 'Back').click();
  await expect(page.getByLabel('Date of birth')).toHaveValue('12.04.1985');
  await expect(button(page, 'Continue')).toBeDisabled();
});
