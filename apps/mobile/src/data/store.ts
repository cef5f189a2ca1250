import { openDisk } from '@/platform/disk';
import type { Change, Entries } from '@/platform/disk-types';
import { createSignal } from '@/signal';
import { MIGRATIONS, readMigrated } from './migrations';

/** Keys under this prefix go at sign-out. */
export const ACCOUNT = 'account/';
/** Whose they are. A guest has no owner. */
export const OWNER = `${ACCOUNT}owner`;

const disk = openDisk('travel');

/** The disk as screens see it, with the writes that are still on their way there. */
export const entries = createSignal<Entries>(new Map());
/** Whether the disk refused the last thing asked of it, so that what is on screen may not be there offline. */
export const diskFailing = createSignal(false);

const unwritten = new Set<Change>();
let queue: Promise<unknown> = Promise.resolve();

function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = queue.then(work);
  queue = turn.then(
    () => diskFailing.set(false),
    () => diskFailing.set(true),
  );
  return turn;
}

function applied(before: Entries, { onlyIf, clear, set }: Change): Entries {
  if (onlyIf && before.get(onlyIf.key) !== onlyIf.value) return before;
  const after = new Map([...before].filter(([key]) => !clear || !key.startsWith(clear)));
  for (const [key, value] of Object.entries(set)) {
    if (value === null) after.delete(key);
    else after.set(key, value);
  }
  return after;
}

async function readDisk(): Promise<void> {
  const stored = await readMigrated(disk, MIGRATIONS);
  entries.set([...unwritten].reduce(applied, stored));
}

export function loadStore(): Promise<void> {
  return inTurn(readDisk).catch(alreadyShown);
}

/**
 * The one writer. Screens change at once, and the promise settles when the disk has.
 * A change is dropped if another tab has signed out or in meanwhile.
 */
export function write(edit: Omit<Change, 'onlyIf'>): Promise<void> {
  const change = { ...edit, onlyIf: { key: OWNER, value: entries.get().get(OWNER) } };
  unwritten.add(change);
  const written = inTurn(async () => {
    const accepted = await disk.write(change).finally(() => unwritten.delete(change));
    if (!accepted) await readDisk();
  });
  entries.set(applied(entries.get(), change));
  return written;
}

/** For a failed write that should not stop its caller: `diskFailing` tells the traveller. */
export function alreadyShown(): void {
  diskFailing.set(true);
}

disk.onWriteElsewhere(() => void loadStore());
