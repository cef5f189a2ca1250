/** Writes what is made from the source. With `--check` it writes nothing, and fails if any of it is stale. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import { projectRoot } from '@airline/config/project-root';
import { generatedFiles } from './generated-files.ts';
import { nextMigration } from './next-migration.ts';

const { check, name } = parseArgs({
  options: { check: { type: 'boolean' }, name: { type: 'string', default: 'change' } },
}).values;

for (const [path, text] of Object.entries({ ...(await generatedFiles()), ...(await nextMigration(name)) })) {
  const file = join(projectRoot, path);
  if (existsSync(file) && readFileSync(file, 'utf8') === text) continue;
  if (check) {
    console.error(`${path} is stale. Run: npm run generate`);
    process.exitCode = 1;
  } else {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, text);
    console.log(`Wrote ${path}`);
  }
}
// A feature may have started timers or threads.
process.exit();
