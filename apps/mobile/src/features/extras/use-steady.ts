import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and always runs the latest code, so that memoised children stay as they are. */
export function useSteady<Inputs extends unknown[]>(
  handler: (...inputs: Inputs) => void,
): (...inputs: Inputs) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...inputs: Inputs) => latest.current(...inputs), []);
}
