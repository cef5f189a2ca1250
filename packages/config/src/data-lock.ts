import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { StartupError } from './startup-error.ts';

/** Claims a data folder for this process. The operating system lets go of SQLite's lock even after `kill -9`. */
export function lockDataFolder(folder: string): () => void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new StartupError(`Bad setting DATA_DIR: ${(error as Error).message}.`);
  }
  const lock = new DatabaseSync(join(folder, 'lock'));
  try {
    lock.exec('BEGIN EXCLUSIVE');
  } catch {
    lock.close();
    throw new StartupError(`Another process is using ${folder}. Stop it, or set DATA_DIR to another folder.`);
  }
  return () => lock.close();
}
