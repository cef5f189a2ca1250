import { mailTo } from '@airline/testing/outbox';
import { newAccount } from '@airline/testing/travellers';
import { checkIn } from '@airline/testing/trip-stages';
import type { Page } from '@playwright/test';
import { expect, inspect, test } from './support/index.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function signInThroughForm(page: Page, { email, password }: { email: string; password: string }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

test('a new traveller signs up, stays signed in after a reload, and confirms their email', async ({
  page,
  product,
}) => {
  const account = newAccount.build();
  await page.goto('/');
  await expect(button(page, 'Continue as guest')).toBeVisible();
  await inspect(page, 'welcome');
  await button(page, 'Create account').click();
  await field(page, 'First name').fill(account.firstName);
  await field(page, 'Email').fill('kari@example');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(field(page, 'Last name')).toBeFocused();
  await expect(field(page, 'Email')).toHaveAccessibleDescription('Enter an email such as name@example.com.');
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters.');
  await inspect(page, 'sign-up-errors');
  await field(page, 'Last name').fill(account.lastName);
  await signInThroughForm(page, { ...account, email: ` ${account.email.toUpperCase()}` });
  await expect(page.getByText('No trips yet')).toBeVisible();

  await page.goto('/verify-email');
  await field(page, 'Code').fill('1234');
  await button(page, 'Confirm').click();
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await inspect(page, 'verify-email');
  await page.goto((await mailTo(product.dataDir, account.email)).link);
  await expect(page.getByRole('heading', { name: 'Your email is confirmed' })).toBeVisible();
  await inspect(page, 'email-confirmed');
  expect(await page.evaluate(() => document.cookie)).toBe('');
});

test('a forgotten password is reset by a link that works once', async ({ page, product }) => {
  const { email } = await product.signUp();
  await page.goto('/sign-in');
  await signInThroughForm(page, { email, password: 'forgotten' });
  await expect(page.getByText('The email or password is wrong')).toBeVisible();
  await inspect(page, 'sign-in-refused');
  await button(page, 'Forgot password?').click();
  await expect(button(page, 'Send link')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(email);
  await inspect(page, 'forgot-password');
  await button(page, 'Send link').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  const { link } = await mailTo(product.dataDir, email, /new password/);
  for (const outcome of ['No trips yet', 'This link no longer works']) {
    await page.goto(link);
    await field(page, 'New password').fill('a better password');
    await button(page, 'Save password').click();
    await expect(page.getByRole('heading', { name: outcome })).toBeVisible();
  }
  await inspect(page, 'reset-link-expired');
});

test('a sign-in that was ended elsewhere leads to Welcome, and signing in again carries on', async ({
  page,
  product,
  traveller,
}) => {
  const trip = await product.addTrip(traveller);
  await page.goto('/trips');
  await expect(page.getByText(trip.bookingRef)).toBeVisible();
  await traveller.ok('POST', '/v1/account/password', {
    password: traveller.password,
    newPassword: 'changed elsewhere',
  });
  await page.goto('/');
  await expect(page).toHaveURL('/welcome');
  await expect(page.getByText('Your sign-in has expired').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Open documents')).toBeVisible();
  await inspect(page, 'welcome-expired');

  await page.goto('/profile/details');
  await button(page, 'Sign in').click();
  await signInThroughForm(page, { ...traveller, password: 'changed elsewhere' });
  await expect(field(page, 'Last name')).toHaveValue('Nordmann');
  await expect(page).toHaveURL('/profile/details');
});

test('sign-out warns of a live pass and wipes the device, so the next account sees nothing', async ({
  page,
  product,
  traveller,
}) => {
  const trip = await checkIn(traveller, await product.addTrip(traveller));
  await page.goto('/trips');
  await expect(page.getByText(trip.bookingRef)).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  const warning = page.getByRole('dialog');
  await expect(warning).toContainText(`removes your pass for ${trip.segments[0]!.flightNumber}`);
  await inspect(page, 'sign-out-warning');
  await warning.getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Continue as guest')).toBeVisible();
  const kept = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  expect([trip.bookingRef, traveller.email].filter((text) => kept.includes(text))).toEqual([]);
  await expect.poll(() => page.context().cookies()).toEqual([]);

  await page.goto('/sign-in?next=//elsewhere.example');
  await signInThroughForm(page, await product.signUp());
  await expect(page.getByText('No trips yet')).toBeVisible();
});
