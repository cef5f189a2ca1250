import openapiTS, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { systemClock } from '../apps/server/src/infra/clock.ts';
import { postgresDriver } from '../apps/server/src/infra/database/postgres.ts';
import { createLog } from '../apps/server/src/infra/log.ts';
import { serverSettings } from '../apps/server/src/infra/settings.ts';
import { assemble } from '../apps/server/src/main.ts';

/** The server is assembled and never started, so it connects to neither of these. */
const env = {
  DATABASE_URL: 'postgres://localhost',
  AIRLINE_URL: 'http://localhost',
  AIRLINE_KEY: 'unused',
  LOG_LEVEL: 'silent',
};

/** The text of each checked-in file that is made from the source, by its path. */
export async function generatedFiles(): Promise<Record<string, string>> {
  const log = createLog(serverSettings(env));
  const { app } = await assemble(env, postgresDriver(env.DATABASE_URL, 2, log), log, systemClock);
  await app.ready();
  const types = astToString(await openapiTS(app.swagger() as OpenAPI3, { defaultNonNullable: false }));
  await app.close();
  return {
    'packages/api-client/src/generated/api.ts': `// Made from the server's routes by \`npm run generate\`.\n\n${types}`,
  };
}
