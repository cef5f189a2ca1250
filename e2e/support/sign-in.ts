import type { Page } from '@playwright/test';

/** Leaves a browser as the sign-in screen would, without the time of going through it. Open an address next. */
export async function signInAs(
  page: Page,
  { email, password }: { email: string; password: string },
  origin = '',
) {
  await page.goto(`${origin}/healthz`);
  const reply = await page.request.post(`${origin}/v1/sign-in`, {
    data: { email, password },
    headers: { 'x-refresh-cookie': '1' },
  });
  const claims = JSON.parse(`${Buffer.from((await reply.json()).access_token.split('.')[1], 'base64url')}`);
  await page.evaluate(
    (owner) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('travel', 1);
        opening.onerror = reject;
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put(owner, 'account/owner');
          transaction.oncomplete = () => resolve(opening.result.close());
        };
      }),
    JSON.stringify(claims.sub),
  );
}

/** Waits until the app could start with no network. The test must allow service workers. */
export async function keptForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
