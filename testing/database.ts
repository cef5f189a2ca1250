import { hash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { projectRoot } from '@airline/config/project-root';
import pg from 'pg';
import { createDatabase } from '../apps/server/src/infra/database/database.ts';
import { embeddedDriver } from '../apps/server/src/infra/database/embedded.ts';
import { migrate, migrationsFolder } from '../apps/server/src/infra/database/migrate.ts';

/** Creating a PGlite database takes seconds and copying one does not, so each set of migrations is run once. */
async function embeddedTemplate(): Promise<string> {
  const migrations = readdirSync(migrationsFolder).filter((name) => name.endsWith('.sql'));
  const key = hash(
    'md5',
    migrations.map((name) => readFileSync(join(migrationsFolder, name))).join() +
      readFileSync(join(migrationsFolder, 'meta/_journal.json')),
  );
  const template = join(projectRoot, '.cache/databases', key);
  if (existsSync(template)) return template;
  await mkdir(join(projectRoot, '.cache/databases'), { recursive: true });
  const draft = `${template}-${randomUUID()}`;
  const driver = await embeddedDriver(draft);
  await migrate(createDatabase(driver));
  await driver.close();
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on a PostgreSQL server. */
export async function scratchDatabase(serverUrl: string): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(serverUrl, `drop database ${name} with (force)`) };
}

/** A database for one test file: on the server at `TEST_DATABASE_URL` if that is set, and otherwise PGlite in `dataDir`. */
export async function testDatabase(
  dataDir: string,
): Promise<{ env: { DATABASE_URL?: string }; drop(): Promise<void> }> {
  if (process.env.TEST_DATABASE_URL) {
    const { url, drop } = await scratchDatabase(process.env.TEST_DATABASE_URL);
    return { env: { DATABASE_URL: url }, drop };
  }
  await cp(await embeddedTemplate(), join(dataDir, 'database'), { recursive: true });
  return { env: {}, drop: async () => undefined };
}
