import { useSignal, type Signal } from '@/signal';
import { ACCOUNT, entries, write } from './store';

export type Stored<Value> = Pick<Signal<Value>, 'get' | 'subscribe'>;

/** An account's values go at sign-out. What a guest kept stays through their first sign-in. */
export type Scope = 'account' | 'device';

export function keyOf(name: string, scope: Scope): string {
  return scope === 'account' ? ACCOUNT + name : `device/${name}`;
}

/** Parses an entry when it is first read, and again only when its text changes. */
export function storedAt<Value>(key: string, initial: Value): Stored<Value> {
  let text: string | undefined;
  let value = initial;
  return {
    subscribe: entries.subscribe,
    get() {
      const current = entries.get().get(key);
      if (current !== text) value = current === undefined ? initial : JSON.parse(current);
      text = current;
      return value;
    },
  };
}

export interface Local<Value> extends Stored<Value> {
  /** Takes effect at once. Resolves when the value is on disk, and rejects if it could not be put there. */
  set: (value: Value) => Promise<void>;
}

/** A small JSON value that survives a restart: a draft, an outbox, a choice. */
export function defineLocal<Value>(name: string, initial: Value, scope: Scope = 'account'): Local<Value> {
  const key = keyOf(name, scope);
  return {
    ...storedAt(key, initial),
    set: (value) => write({ set: { [key]: JSON.stringify(value) ?? null } }),
  };
}

export const useStored: <Value>(stored: Stored<Value>) => Value = useSignal;
