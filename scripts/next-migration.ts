import { existsSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { projectRoot } from '@airline/config/project-root';
import { generateDrizzleJson, generateMigration, type DrizzleSnapshotJSON } from 'drizzle-kit/api';

const FOLDER = 'apps/server/migrations';
const JOURNAL = `${FOLDER}/meta/_journal.json`;
const SNAPSHOT = `${FOLDER}/meta/snapshot.json`;

function readJson<Value>(path: string, otherwise: Value): Value {
  const file = join(projectRoot, path);
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Value) : otherwise;
}

/**
 * The files of a migration from the last one to the tables as they are now, by path; none if nothing differs.
 * It uses drizzle-kit as a library, whose command would load the server as CommonJS.
 */
export async function nextMigration(name: string): Promise<Record<string, string>> {
  const paths = globSync('apps/server/src/**/tables.ts', { cwd: projectRoot }).sort();
  const modules = await Promise.all(
    paths.map((path) => import(pathToFileURL(join(projectRoot, path)).href) as Promise<object>),
  );
  const previous = readJson<DrizzleSnapshotJSON>(SNAPSHOT, generateDrizzleJson({}));
  const current = generateDrizzleJson(
    Object.fromEntries(modules.flatMap(Object.values).entries()),
    previous.id,
    undefined,
    'snake_case',
  );
  const statements = await generateMigration(previous, current);
  if (statements.length === 0) return {};

  const { entries } = readJson<{ entries: object[] }>(JOURNAL, { entries: [] });
  const tag = `${String(entries.length).padStart(4, '0')}_${name}`;
  const entry = { idx: entries.length, when: Date.now(), tag, breakpoints: true };
  return {
    [`${FOLDER}/${tag}.sql`]: `${statements.map((statement) => statement.trim()).join('\n--> statement-breakpoint\n')}\n`,
    [JOURNAL]: `${JSON.stringify({ entries: [...entries, entry] }, null, 2)}\n`,
    [SNAPSHOT]: `${JSON.stringify(current, null, 2)}\n`,
  };
}
