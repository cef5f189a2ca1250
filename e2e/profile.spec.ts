import { mailsTo, mailTo } from '@airline/testing/outbox';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { expect, inspect, test } from './support/index.ts';

const TEAM = 'app-team@borealis.example';
const button = (page: Page, name: string) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

test('details and saved passengers are changed as people type them, and nothing is dropped unasked', async ({
  page,
  traveller,
}) => {
  await page.goto('/profile');
  await expect(page.getByText(traveller.email)).toBeVisible();
  await inspect(page, 'profile');
  await button(page, 'Name and phone').click();
  await field(page, 'Phone').fill('0047 912 34 567');
  await inspect(page, 'profile-details');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('+4791234567')).toBeVisible();

  await button(page, 'Saved passengers').click();
  await expect(page.getByText('No saved passengers')).toBeVisible();
  await inspect(page, 'saved-passengers-empty');
  await button(page, 'Add yourself').click();
  await field(page, 'Date of birth').fill(`1204${new Date().getFullYear() + 1}`);
  await button(page, 'Save').click();
  await expect(page.getByText('cannot be in the future')).toBeVisible();
  await inspect(page, 'saved-passenger');
  await field(page, 'Date of birth').fill('12 april 1985');
  await button(page, 'Save').click();
  await expect(button(page, 'Kari Nordmann')).toContainText('Born 12 Apr 1985');
  await inspect(page, 'saved-passengers');
  await button(page, 'Add a passenger').click();
  await field(page, 'First name').fill('Ola');
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await button(page, 'Kari Nordmann').click();
  await button(page, 'Remove passenger').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('No saved passengers')).toBeVisible();
});

test('feedback written offline survives a restart and a lost reply, and arrives once', async ({
  page,
  product,
  traveller,
}) => {
  await page.route('**/v1/**', (route) => route.abort());
  await page.goto('/profile/feedback');
  await expect(page.getByText('We will send it when you are back online')).toBeVisible();
  await page.getByRole('radio', { name: 'Idea' }).click();
  await field(page, 'Your feedback').fill('Written over Greenland');
  await inspect(page, 'feedback-offline');
  await button(page, 'Send').click();
  await expect(page.getByText('will be sent when the connection returns')).toBeVisible();
  await inspect(page, 'feedback-waiting');

  await page.unrouteAll();
  await page.route('**/v1/feedback', (route) => route.fetch().then(() => route.abort()));
  await page.goto('/profile');
  expect((await mailTo(product.dataDir, TEAM, /Greenland/)).text).toContain(traveller.email);
  await expect(page.getByText('1 message is waiting to be sent')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(button(page, 'Send feedback')).toHaveText('Send feedback');
  expect((await traveller.ok('GET', '/v1/profile/data')).feedback).toMatchObject([{ category: 'idea' }]);
  expect(await mailsTo(product.dataDir, TEAM, /Greenland/)).toHaveLength(1);
});

test('the chosen language is kept, and reaches the account', async ({ page, traveller }) => {
  await page.goto('/profile/language');
  await page.getByRole('radio', { name: 'Norsk bokmål' }).click();
  await expect(page.getByRole('heading', { name: 'Språk' })).toBeVisible();
  await inspect(page, 'language');
  await expect.poll(async () => (await traveller.ok('GET', '/v1/profile')).language).toBe('nb');
  await page.goto('/profile/credits');
  await expect(button(page, 'Open Travel Data')).toContainText('Lisens: CC BY');
  await inspect(page, 'credits');
});

test('a traveller downloads their data, changes their password and deletes the account', async ({
  page,
  product,
  traveller,
}) => {
  const { bookingRef } = await product.addTrip(traveller);
  await page.goto('/profile');
  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).trips).toMatchObject([
    { bookingRef },
  ]);

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('wrong');
  await field(page, 'New password').fill('a better password');
  await field(page, 'New password').press('Enter');
  await expect(field(page, 'Current password')).toHaveAccessibleDescription(
    'That is not your password. Try again.',
  );
  await inspect(page, 'change-password');
  await field(page, 'Current password').fill(traveller.password);
  await button(page, 'Change password').click();

  await button(page, 'Delete account').click();
  await expect(page.getByText(bookingRef)).toBeVisible();
  await field(page, 'Password').fill('a better password');
  await inspect(page, 'delete-account');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await button(page, 'Continue as guest').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('You are travelling as a guest')).toBeVisible();
  await inspect(page, 'profile-guest');
  const again = await page.request.post('/v1/sign-in', {
    data: { email: traveller.email, password: 'a better password' },
  });
  expect(again.status()).toBe(401);
});
