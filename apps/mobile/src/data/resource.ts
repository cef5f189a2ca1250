import { ApiError, unwrap, type Reply } from './api-error';
import { alreadyShown, entries, write } from './store';
import { keyOf, storedAt, type Scope, type Stored } from './stored';

/** A server's answer that is kept for offline use. Undefined until it has come once. */
export interface Resource<Data> extends Stored<Data | undefined> {
  scope: Scope;
  /** Asks the server for changes. Rejects with an `ApiError`. */
  refresh: () => Promise<void>;
  /** Stores what an action has just shown to be true. */
  put: (data: Data) => Promise<void>;
}

interface ResourceOptions<Data> {
  /** A device's resource is fetched for guests too. */
  scope?: Scope;
  /** Left out of sync: fetched only by `useResource` and `refresh`. */
  onDemand?: boolean;
  /** Refuses an answer that is not the server's, before it replaces a good one. */
  isWhole?: (data: Data) => boolean;
}

export const syncedResources: Pick<Resource<unknown>, 'scope' | 'refresh'>[] = [];

/** Runs `work` once at a time. A call made during a run gets a fresh run after it, shared with others like it. */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | null = null;
  let next: Promise<Result> | null = null;
  const start = (): Promise<Result> => {
    next = null;
    return (running = work().finally(() => (running = null)));
  };
  return () => next ?? (running ? (next = running.then(start, start)) : start());
}

/** `defineResource('orders', (options) => api.GET('/v1/orders', options))`. An unchanged one costs a 304. */
export function defineResource<Data>(
  name: string,
  ask: (options: { headers: Record<string, string> }) => Promise<Reply<Data>>,
  { scope = 'account', onDemand = false, isWhole = () => true }: ResourceOptions<Data> = {},
): Resource<Data> {
  const key = keyOf(name, scope);
  const etagKey = `${key}#etag`;
  const save = (data: Data, etag: string | null): Promise<void> =>
    write({ set: { [key]: JSON.stringify(data), [etagKey]: etag } }).catch(alreadyShown);

  async function fetchChanges(): Promise<void> {
    const before = entries.get();
    const etag = before.get(etagKey);
    const reply = await ask({ headers: etag ? { 'if-none-match': etag } : {} });
    // An action's reply came in meanwhile, and this answer may be older than it.
    if (entries.get().get(key) !== before.get(key)) return fetchChanges();
    if (reply.response.status === 304) return;
    const data = await unwrap(reply);
    if (!data || !isWhole(data)) throw new ApiError('offline');
    await save(data, reply.response.headers.get('etag'));
  }

  const resource = {
    ...storedAt<Data | undefined>(key, undefined),
    scope,
    refresh: oneAtATime(fetchChanges),
    put: (data: Data) => save(data, null),
  };
  if (!onDemand) syncedResources.push(resource);
  return resource;
}
