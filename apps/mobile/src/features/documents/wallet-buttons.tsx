import { validPasses, type Pass } from '@airline/domain/pass';
import type { Trip } from '@airline/domain/trip';
import { MOST_PASSES_AT_ONCE } from '@airline/domain/wallets';
import { useMutation, useQuery } from '@tanstack/react-query';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import type { ReactNode } from 'react';
import { defineResource, guestApi, useOnline, useStored } from '@/data';
import { wallet } from '@/platform/wallet';
import { Button, Notice, toast } from '@/ui';
import { useStrings } from './strings';

const offeredWallets = defineResource('wallets', (options) => guestApi.GET('/v1/wallets', options), {
  scope: 'device',
});

/** Nothing where the device has no wallet, or the airline makes no passes for it. */
export function WalletButtons({ trip, pass }: { trip: Trip; pass: Pass }): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const offered = useStored(offeredWallets);
  const { data: kind } = useQuery({ queryKey: ['wallet'], queryFn: wallet.kind, networkMode: 'always' });
  const adding = useMutation({
    mutationFn: (passes: Pass[]) =>
      wallet.add(passes.flatMap(({ document }) => document.walletPassUrl ?? [])),
    onSuccess(outcome) {
      if (outcome === 'added' || outcome === 'already_there') toast(t(outcome));
    },
  });
  if (!kind || !offered?.[kind]) return null;

  const all = validPasses(trip);
  const busyWith = adding.isPending ? adding.variables.length : 0;
  return (
    <>
      <Button
        icon={WalletCards}
        label={t('addToWallet')}
        disabled={!online || busyWith > 1}
        loading={busyWith === 1}
        onPress={() => adding.mutate([pass])}
      />
      {all.length > 1 && all.length <= MOST_PASSES_AT_ONCE[kind] && (
        <Button
          variant="secondary"
          label={t('addAll', { count: all.length })}
          disabled={!online || busyWith === 1}
          loading={busyWith > 1}
          onPress={() => adding.mutate(all)}
        />
      )}
      {adding.isError && <Notice tone="bad" message={t('walletFailed')} />}
    </>
  );
}
