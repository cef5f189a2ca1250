import type { Environment } from '@airline/config/read-settings';
import { rotateSigningKey } from '../apps/server/src/features/accounts/index.ts';
import { createDatabase } from '../apps/server/src/infra/database/database.ts';
import { migrate } from '../apps/server/src/infra/database/migrate.ts';
import { openDriver } from '../apps/server/src/infra/database/open.ts';
import { createLog } from '../apps/server/src/infra/log.ts';
import { serverSettings } from '../apps/server/src/infra/settings.ts';

/** Replaces the key that signs access tokens. On PostgreSQL the servers keep running, and nobody is signed out. */
export async function rotateKeys(env: Environment): Promise<void> {
  const settings = serverSettings(env);
  const driver = await openDriver(settings, createLog(settings));
  try {
    const database = createDatabase(driver);
    await migrate(database);
    await rotateSigningKey(database);
  } finally {
    await driver.close();
  }
}
