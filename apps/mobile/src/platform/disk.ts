import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Disk } from './disk-types';

export function openDisk(name: string): Disk {
  let opened: SQLiteDatabase | undefined;

  async function database(): Promise<SQLiteDatabase> {
    if (opened) return opened;
    const db = await openDatabaseAsync(`${name}.db`);
    // With secure_delete, a pass wiped at sign-out does not linger in the file's free pages.
    await db.execAsync(
      'PRAGMA secure_delete = ON; CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    );
    return (opened = db);
  }

  return {
    async readAll() {
      const db = await database();
      const rows = await db.getAllAsync<{ key: string; value: string }>('SELECT key, value FROM entries');
      return new Map(rows.map(({ key, value }) => [key, value]));
    },

    async write({ onlyIf, clear, set }) {
      const db = await database();
      let allowed = true;
      await db.withTransactionAsync(async () => {
        if (onlyIf) {
          const row = await db.getFirstAsync<{ value: string }>(
            'SELECT value FROM entries WHERE key = ?',
            onlyIf.key,
          );
          allowed = row?.value === onlyIf.value;
        }
        if (!allowed) return;
        if (clear) await db.runAsync('DELETE FROM entries WHERE instr(key, ?) = 1', clear);
        for (const [key, value] of Object.entries(set)) {
          if (value === null) await db.runAsync('DELETE FROM entries WHERE key = ?', key);
          else await db.runAsync('INSERT OR REPLACE INTO entries VALUES (?, ?)', key, value);
        }
      });
      return allowed;
    },

    // A phone runs one copy of the app.
    onWriteElsewhere: () => undefined,
  };
}
