/** Runs the server's tests, and a short simulation with two servers, on a PostgreSQL server of its own. */
import { spawnSync } from 'node:child_process';
import { projectRoot } from '@airline/config/project-root';
import { scratchDatabase } from '@airline/testing/database';
import { startPostgres } from '@airline/testing/postgres';

function succeeds(args: string[], settings: Record<string, string>): boolean {
  return (
    spawnSync(process.execPath, args, {
      cwd: projectRoot,
      env: { ...process.env, ...settings },
      stdio: 'inherit',
    }).status === 0
  );
}

const postgres = await startPostgres({ max_connections: '300' });
try {
  const results = [
    succeeds(['node_modules/vitest/vitest.mjs', 'run', 'apps/server', 'simulation'], {
      TEST_DATABASE_URL: postgres.url,
    }),
    succeeds(['simulation/main.ts', '--seed', '2', '--orders', '150'], {
      DATABASE_URL: (await scratchDatabase(postgres.url)).url,
    }),
  ];
  process.exitCode = results.every(Boolean) ? 0 : 1;
} finally {
  await postgres.stop();
}
