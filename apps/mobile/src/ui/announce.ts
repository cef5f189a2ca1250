import { useEffect } from 'react';
import { Platform } from 'react-native';
import { page } from '@/platform/page';

export const announce = page.announce;

/** Props that have a view's message read out when it appears. iOS has no live regions, so there it is announced. */
export function useLiveRegion(message: string | undefined): { role?: 'alert'; 'aria-live'?: 'assertive' } {
  useEffect(() => {
    if (message && Platform.OS === 'ios') announce(message);
  }, [message]);
  return message ? { role: 'alert', 'aria-live': 'assertive' } : {};
}
