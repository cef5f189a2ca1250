import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './free-port.ts';
import { startProduct, type Launched } from './product.ts';
import { productAt } from './product-client.ts';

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
