import type { Change, Disk, Entries } from '@/platform/disk-types';

/** Gives the entries to rewrite. It must work from what is stored alone: an update can arrive just before a flight. */
export type Migration = (entries: Entries) => Change['set'];

/** Append one whenever a stored value changes its shape. */
export const MIGRATIONS: Migration[] = [];

const VERSION = 'device/version';

/** Reads the disk, first running the steps that it lacks. Each commits with its version, so an interrupted or doubled run is safe. */
export async function readMigrated(disk: Disk, migrations: Migration[]): Promise<Entries> {
  const entries = await disk.readAll();
  const version = Number(entries.get(VERSION) ?? 0);
  const step = migrations[version];
  if (!step) return entries;
  await disk.write({
    onlyIf: { key: VERSION, value: entries.get(VERSION) },
    set: { ...step(entries), [VERSION]: String(version + 1) },
  });
  return readMigrated(disk, migrations);
}
