import type { AirlineProfile } from '@airline/domain/airline';
import { installation } from '@/platform/installation';
import { guestApi } from './api';
import { defineResource } from './resource';
import { useStored } from './stored';

export const airline = defineResource<AirlineProfile>(
  'airline',
  (options) => guestApi.GET('/v1/airline', options),
  {
    scope: 'device',
    isWhole: (profile) => Boolean(profile.brand),
  },
);

export function useAirline(): AirlineProfile {
  return useStored(airline) ?? installation.airline;
}
