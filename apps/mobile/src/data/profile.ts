import { api } from './api';
import { defineResource } from './resource';
import { useStored } from './stored';

const profile = defineResource('profile', (options) => api.GET('/v1/profile', options), {
  isWhole: ({ email }) => Boolean(email),
});

export type Profile = NonNullable<ReturnType<typeof profile.get>>;

/** Undefined for a guest, and until the first sync. */
export function useProfile(): Profile | undefined {
  return useStored(profile);
}

export const saveProfile = profile.put;
