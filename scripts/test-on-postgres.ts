/** Runs the server's tests on a PostgreSQL server of its own. */
import { spawnSync } from 'node:child_process';
import { projectRoot } from '@airline/config/project-root';
import { startPostgres } from '@airline/testing/postgres';

const postgres = await startPostgres({ max_connections: '300' });
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const { status } = spawnSync(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', 'apps/server'], {
  cwd: projectRoot,
  env,
  stdio: 'inherit',
});
await postgres.stop();
process.exitCode = status ?? 1;
