import type { ExtraChoice, FlightServices } from '@airline/domain/extras';
import { SECOND } from '@airline/domain/time';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAirline, useOnline } from '@/data';
import { NeedsConnection } from '@/features/itinerary';
import { useHeldExtras, useOrderErrorMessage } from '@/features/payment';
import { ErrorState, SkeletonCards } from '@/ui';
import { openShop, withHeldSeatsFreed, type Shop, type Stock } from './shop';

interface ShopGateProps {
  stock: Omit<Stock, 'services'>;
  /** What is on sale with the flights. `key` changes whenever the answer would. */
  services: { key: readonly unknown[]; fetch: () => Promise<FlightServices[]> };
  saved: readonly ExtraChoice[];
  save: (choices: ExtraChoice[]) => void;
  /** The screen around the loading, offline and error states. */
  frame: (state: ReactNode) => ReactNode;
  children: (shop: Shop) => ReactNode;
}

export function ShopGate({ stock, services, saved, save, frame, children }: ShopGateProps): ReactNode {
  const { policy } = useAirline();
  const online = useOnline();
  const describe = useOrderErrorMessage();
  const held = useHeldExtras();
  const { data, error, refetch } = useQuery({
    queryKey: ['services', ...services.key],
    queryFn: services.fetch,
    staleTime: 20 * SECOND,
  });
  if (data)
    return children(openShop({ ...stock, services: withHeldSeatsFreed(data, held) }, saved, save, policy));
  if (!online) return frame(<NeedsConnection />);
  return frame(
    error ? <ErrorState message={describe(error)} onRetry={refetch} /> : <SkeletonCards count={2} />,
  );
}
