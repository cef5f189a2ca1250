import { freshProduct, type Product } from '@airline/testing/product-fixture';
import type { Traveller } from '@airline/testing/travellers';
import { test as base, expect } from '@playwright/test';
import { signInAs } from './sign-in.ts';

export { expect };
export { inspect } from './inspect.ts';
export { keptForOffline, signInAs } from './sign-in.ts';

interface Fixtures {
  /** A new account, signed in on `page`, with a client for the API. */
  traveller: Traveller;
}

export const test = base.extend<Fixtures, { product: Product }>({
  product: [
    async ({}, use) => {
      const product = await freshProduct();
      await use(product);
      await product.remove();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async baseURL({ product }, use) {
    // The test before may have stopped it.
    await product.start();
    await use(product.url);
  },

  async page({ page }, use) {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await use(page);
    expect(crashes, 'Uncaught errors in the page').toEqual([]);
  },

  async traveller({ page, product }, use) {
    const traveller = await product.signUp();
    await signInAs(page, traveller);
    await use(traveller);
  },
});
