import { once } from 'node:events';
import { createServer } from 'node:net';
import { lockDataFolder } from '@airline/config/data-lock';
import { explainListenError } from '@airline/config/listen';
import { loadConfig, type AirlineConfig } from '@airline/config/load-config';
import { StartupError } from '@airline/config/startup-error';
import type { Settings } from '../apps/server/src/infra/settings.ts';

async function requireFreePort(setting: string, host: string, port: number): Promise<void> {
  if (port === 0) throw new StartupError(`Bad setting ${setting}: must be from 1 to 65535.`);
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((error: unknown) => {
    throw explainListenError(error, setting, host, port);
  });
  await once(probe.close(), 'close');
}

/** Finds what would stop a start before minutes go into building the web app. */
export async function preflight(settings: Settings): Promise<AirlineConfig> {
  const config = loadConfig(settings.AIRLINE_CONFIG);
  if (!settings.DATABASE_URL) lockDataFolder(settings.DATA_DIR)();
  await requireFreePort('PORT', settings.HOST, settings.PORT);
  if (!settings.AIRLINE_URL) {
    if (settings.SANDBOX_PORT === settings.PORT)
      throw new StartupError('Bad setting SANDBOX_PORT: must differ from PORT.');
    await requireFreePort('SANDBOX_PORT', settings.HOST, settings.SANDBOX_PORT);
  }
  return config;
}
