import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/data';

export function Launch(): ReactNode {
  const session = useSession();
  return <Redirect href={session === 'guest' || session === 'expired' ? '/welcome' : '/trips'} />;
}
