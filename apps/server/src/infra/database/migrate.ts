import { join } from 'node:path';
import { projectRoot } from '@airline/config/project-root';
import type { PgRemoteDatabase } from 'drizzle-orm/pg-proxy';
import { migrate as runMigrations } from 'drizzle-orm/pg-proxy/migrator';
import type { Database } from './database.ts';

export const migrationsFolder: string = join(projectRoot, 'apps/server/migrations');

/** All or nothing, and one server at a time. */
export function migrate({ db, query, transaction }: Database): Promise<void> {
  return transaction(async () => {
    await query({ text: `select pg_advisory_xact_lock(hashtext('migrations'))` });
    const runEach = async (statements: string[]): Promise<void> => {
      for (const text of statements) await query({ text });
    };
    await runMigrations(db as PgRemoteDatabase, runEach, { migrationsFolder });
  });
}
