import { lockDataFolder } from '@airline/config/data-lock';
import { loadConfig } from '@airline/config/load-config';
import { httpUrl, port, readSettings } from '@airline/config/read-settings';
import { exitOnStartupError } from '@airline/config/startup-error';
import { z } from 'zod';
import { startSandbox } from './start.ts';
import { sandboxFolder } from './storage/database.ts';

const schema = z.object({
  SANDBOX_PORT: port.default(4001),
  SANDBOX_KEY: z.string('is needed'),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  AIRLINE_CONFIG: z.string().optional(),
  AIRLINE_EVENTS_URL: httpUrl.optional(),
  AIRLINE_EVENTS_SECRET: z.string().optional(),
});

async function main(): Promise<void> {
  const settings = readSettings(schema, process.env);
  const { AIRLINE_EVENTS_URL: url, AIRLINE_EVENTS_SECRET: secret, DATA_DIR: dataDir } = settings;
  const unlock = lockDataFolder(sandboxFolder(dataDir));
  const sandbox = await startSandbox({
    dataDir,
    host: settings.HOST,
    port: settings.SANDBOX_PORT,
    key: settings.SANDBOX_KEY,
    config: loadConfig(settings.AIRLINE_CONFIG),
    clock: Date,
    events: url && secret ? { url, secret } : null,
  });
  process.send?.({ url: sandbox.url });
  await new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'disconnect'].forEach((event) => process.on(event, resolve)),
  );
  await sandbox.stop();
  unlock();
  process.exit(0);
}

await main().catch(exitOnStartupError);
