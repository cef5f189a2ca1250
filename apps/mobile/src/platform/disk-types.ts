export type Entries = Map<string, string>;

export interface Change {
  /** The change is dropped unless this key still holds this value. */
  onlyIf?: { key: string; value: string | undefined };
  /** First removes every key that starts with this. */
  clear?: string;
  /** Null removes a key. */
  set: Record<string, string | null>;
}

/** Text by key that outlives the app: SQLite on a phone, IndexedDB in a browser. */
export interface Disk {
  readAll: () => Promise<Entries>;
  /** All or nothing. False when `onlyIf` did not hold. */
  write: (change: Change) => Promise<boolean>;
  /** Fires when another tab has written. */
  onWriteElsewhere: (listener: () => void) => void;
}
