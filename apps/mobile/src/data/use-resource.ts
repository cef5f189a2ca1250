import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { Resource } from './resource';
import { useSession } from './session';
import { useStored } from './stored';

interface ResourceState<Data> {
  data: Data | undefined;
  /** Why the last refresh failed. `data` is then the last good answer, if there was one. */
  error: Error | null;
  refresh: () => Promise<unknown>;
}

/** The stored answer at once, refreshed when the screen opens and when the connection returns. */
export function useResource<Data>(resource: Resource<Data>): ResourceState<Data> {
  const session = useSession();
  const { error, refetch } = useQuery({
    queryKey: ['resource', useId(), session],
    queryFn: () => resource.refresh().then(() => null),
    enabled: resource.scope === 'device' || session === 'active' || session === 'unreachable',
    gcTime: 0,
  });
  return { data: useStored(resource), error, refresh: refetch };
}
