import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Trip } from '@airline/domain/trip';
import { freePort } from './free-port.ts';
import { httpClient } from './http.ts';
import { startProduct, type Launched } from './product.ts';
import { sellBooking, signUp, type Traveller, type TripPlan } from './travellers.ts';

/** The calls that tests make to a product that runs in another process. */
export function productAt(url: string, sandbox: { url: string; key: string }) {
  const sell = (plan?: TripPlan) => sellBooking(sandbox, plan);
  return {
    url,
    guest: httpClient(url),
    sandbox: { ...sandbox, ...httpClient(sandbox.url, sandbox.key) },
    signUp: (details?: Parameters<typeof signUp>[1]) => signUp(url, details),
    sell,
    async addTrip(traveller: Traveller, plan?: TripPlan): Promise<Trip & { bookingId: string }> {
      const { bookingId, ...proof } = await sell(plan);
      return { ...(await traveller.ok('POST', '/v1/trips', proof)), bookingId };
    },
  };
}

export type Product = Awaited<ReturnType<typeof freshProduct>>;

/** The whole product as `npm start` runs it, on a data folder and ports of its own. It can be stopped and started again. */
export async function freshProduct(settings: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'airline-product-'));
  const [port, sandboxPort] = await Promise.all([freePort(), freePort()]);
  const sandbox = { url: `http://127.0.0.1:${sandboxPort}`, key: 'sandbox-key' };
  const env = {
    DATA_DIR: dataDir,
    PORT: `${port}`,
    SANDBOX_PORT: `${sandboxPort}`,
    SANDBOX_KEY: sandbox.key,
    ...settings,
  };
  let running: Launched | null = await startProduct(env);

  async function stop() {
    await running?.stop();
    running = null;
  }

  return {
    ...productAt(`http://127.0.0.1:${port}`, sandbox),
    dataDir,
    output: () => running?.output() ?? '',
    start: async () => void (running ??= await startProduct(env)),
    stop,
    async remove() {
      await stop();
      await rm(dataDir, { recursive: true });
    },
  };
}
