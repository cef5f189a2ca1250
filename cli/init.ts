import { cpSync, existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { projectRoot } from '@airline/config/project-root';
import { StartupError } from '@airline/config/startup-error';

const FILES = ['airline.config.json', 'brand/logo.svg'] as const;

export function init(folder: string): void {
  const taken = FILES.map((file) => resolve(folder, file)).find(existsSync);
  if (taken) throw new StartupError(`${taken} exists already. Nothing was written.`);
  for (const file of FILES) cpSync(join(projectRoot, file), resolve(folder, file));
  console.log(
    `Wrote ${FILES.join(' and ')}. Edit them, then start with AIRLINE_CONFIG=${resolve(folder, FILES[0])}`,
  );
}
