import type { Network } from './network';

export const network: Network = {
  watch(listener) {
    const watching = new AbortController();
    const report = (): void => listener(navigator.onLine);
    for (const event of ['online', 'offline']) addEventListener(event, report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
  // The browser's own cache would keep an account's replies after sign-out.
  requestOptions: { cache: 'no-store' },
};
