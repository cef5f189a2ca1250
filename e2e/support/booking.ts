import { formatDate } from '@airline/domain/format';
import { addDays, utcTime } from '@airline/domain/time';
import { expect, type Locator, type Page } from '@playwright/test';

export const CARDS = {
  pays: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  challenged: '4000 0000 0000 3220',
};

export const inDays = (days: number) => addDays(utcTime(Date.now()).slice(0, 10), days);

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const total = (page: Page) => page.getByTestId('running-total').filter({ visible: true });
export const fares = (page: Page) => page.getByRole('group', { name: /^XY\d/ }).getByRole('button');
export const freeSeats = (page: Page) => button(page, /^Seat \d+\w, \w+, Available/);

export async function typeAirport(page: Page, typed: string) {
  const field = page.getByRole('textbox', { name: 'City, airport or code' });
  await field.fill(typed);
  await field.press('Enter');
}

export async function pickDay(page: Page, date: string) {
  const day = button(page, formatDate(date, 'en', 'long'));
  await expect(button(page, 'Next month')).toBeVisible();
  while (!(await day.isVisible())) await button(page, 'Next month').click();
  await day.click();
}

interface Journey {
  to?: string;
  out?: string;
  back?: string;
  more?: string[];
}

export async function fillSearch(
  page: Page,
  { to = 'bergen', out = inDays(20), back, more = [] }: Journey = {},
) {
  await page.goto('/book');
  if (!back) await page.getByRole('radio', { name: 'One-way' }).click();
  await button(page, /^From:/).click();
  await typeAirport(page, 'osl');
  await typeAirport(page, to);
  await pickDay(page, out);
  if (back) await pickDay(page, back);
  for (const kind of more) await button(page, `More: ${kind}`).click();
}

/** Searches, and takes the first fare in each direction. */
export async function chooseFlights(page: Page, journey: Journey = {}) {
  await fillSearch(page, journey);
  await button(page, 'Search flights').click();
  await fares(page).first().click();
  if (!journey.back) return;
  await expect(page.getByRole('heading', { name: /to Oslo$/ })).toBeVisible();
  await fares(page).first().click();
}

export async function fillPassenger(
  page: Page,
  place: string,
  firstName: string,
  lastName: string,
  born: string,
) {
  const card = page.getByRole('group', { name: place });
  await card.getByLabel('First name').fill(firstName);
  await card.getByLabel('Last name').fill(lastName);
  await card.getByLabel('Date of birth').fill(born);
}

export async function continueTo(page: Page, title: string) {
  await button(page, 'Continue').click();
  await expect(heading(page, title)).toBeVisible();
}

/** Takes the signed-in traveller, alone, as far as Extras. */
export async function reachExtras(page: Page, journey: Journey = {}) {
  await chooseFlights(page, journey);
  await page.getByLabel('Date of birth').fill('12.04.1985');
  await continueTo(page, 'Extras');
}

export async function typeCard(page: Page, number = CARDS.pays) {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expiry date').fill(`12${(new Date().getFullYear() + 3) % 100}`);
  await page.getByLabel('Security code').fill('737');
}

export async function pay(page: Page, number = CARDS.pays) {
  await typeCard(page, number);
  await button(page, /^Pay /).click();
}

export const orderIdOn = (page: Page) => /orders\/([\w-]+)/.exec(page.url())![1]!;
