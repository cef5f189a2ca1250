import { openDB, type IDBPDatabase } from 'idb';
import type { Disk } from './disk-types';

type Database = IDBPDatabase<{ entries: { key: string; value: string } }>;

export function openDisk(name: string): Disk {
  const otherTabs = new BroadcastChannel(name);
  let opened: Database | undefined;

  async function database(): Promise<Database> {
    return (opened ??= await openDB(name, 1, {
      upgrade: (db) => void db.createObjectStore('entries'),
      // Safari closes a database while its tab is in the background.
      terminated: () => (opened = undefined),
    }));
  }

  return {
    async readAll() {
      const { store } = (await database()).transaction('entries');
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return new Map(keys.map((key, at) => [key, values[at] ?? '']));
    },

    async write({ onlyIf, clear, set }) {
      const { store, done } = (await database()).transaction('entries', 'readwrite', {
        durability: 'strict',
      });
      if (onlyIf && (await store.get(onlyIf.key)) !== onlyIf.value) return false;
      await Promise.all([
        clear && store.delete(IDBKeyRange.bound(clear, `${clear}\uffff`)),
        ...Object.entries(set).map(([key, value]) =>
          value === null ? store.delete(key) : store.put(value, key),
        ),
        done,
      ]);
      otherTabs.postMessage(null);
      return true;
    },

    onWriteElsewhere: (listener) => otherTabs.addEventListener('message', listener),
  };
}
