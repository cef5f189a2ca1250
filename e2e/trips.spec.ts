import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkIn } from '@airline/testing/trip-stages';
import { chromium } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { launchOptions } from './support/browser.ts';
import { expect, test } from './support/index.ts';
import { signInAs } from './support/sign-in.ts';

const wasm = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

test('check 1: a new account sees "No trips yet" and both buttons', async ({ page, traveller }) => {
  expect((await traveller.ok('GET', '/v1/trips')).trips).toEqual([]);
  await page.goto('/trips');
  for (const text of ['No trips yet', 'Book a flight', 'Add a booking'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
});

test('check 8: with the server stopped and the browser restarted, the barcode still scans', async ({
  product,
  baseURL,
}) => {
  const traveller = await product.signUp();
  const trip = await checkIn(traveller, await product.addTrip(traveller));
  const pass = trip.documents.find(({ kind }) => kind === 'boarding_pass')!;
  const profile = mkdtempSync(join(tmpdir(), 'airline-browser-'));
  const options = {
    ...launchOptions,
    baseURL,
    serviceWorkers: 'allow' as const,
    viewport: { width: 390, height: 844 },
  };

  const online = await chromium.launchPersistentContext(profile, options);
  const first = await online.newPage();
  await signInAs(first, traveller);
  await first.goto(`/pass/${pass.id}`);
  await expect(first.getByText(trip.bookingRef).first()).toBeVisible();
  await first.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });
  await online.close();
  await product.stop();

  const offline = await chromium.launchPersistentContext(profile, options);
  const page = await offline.newPage();
  await page.goto(`/pass/${pass.id}`);
  const scanned = async () =>
    (await readBarcodes(await page.screenshot({ path: test.info().outputPath('pass.png') })))[0]?.text;
  await expect.poll(scanned).toBe(pass.barcodeData);
  await offline.close();
  rmSync(profile, { recursive: true });
});

test('check 11: a trip that arrived 25 hours ago is in the Archive, and not under Trips', async ({
  page,
  product,
  traveller,
}) => {
  await product.addTrip(traveller, { flights: [{ inHours: -26 }] });
  await page.goto('/trips');
  await expect(page.getByText('No trips yet', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Archive' }).click();
  await expect(page.getByText(/Bergen/).first()).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('archive.png') });
});
