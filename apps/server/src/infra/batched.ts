interface Waiting<Key, Value> {
  key: Key;
  resolve(value: Value): void;
  reject(error: unknown): void;
}

const MAX_BATCH = 200;

/**
 * Lets the requests that arrive in one turn of the event loop share a query. Nothing is cached: each caller's
 * query starts after it asked. `load` answers in the order of its keys. Not for use inside a transaction.
 */
export function batched<Key, Value>(load: (keys: Key[]) => Promise<Value[]>): (key: Key) => Promise<Value> {
  const waiting: Waiting<Key, Value>[] = [];

  function flush(): void {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MAX_BATCH);
      load(batch.map(({ key }) => key)).then(
        (values) => batch.forEach(({ resolve }, index) => resolve(values[index] as Value)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
    }
  }

  return (key) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ key, resolve, reject }) === 1) setImmediate(flush);
    });
}
