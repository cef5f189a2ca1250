import type { Order } from '@airline/domain/order';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement, ReactNode } from 'react';
import { syncNow, useNow, useSession, useTrips } from '@/data';
import { OfflineBanner, SignedIn } from '@/features/itinerary';
import { Button, EmptyState, List, ListScreen, Section, SkeletonCards } from '@/ui';
import { foldersOf, type TripFolder } from './folder';
import { ReceiptRow } from './receipt-row';
import { useReceipts } from './receipts';
import { useStrings } from './strings';
import { TripDocuments } from './trip-documents';

/** Receipts outlive their trips and can be many, so they come in cards of this many, drawn as they scroll into view. */
const RECEIPTS_PER_CARD = 10;

type Item = { key: string } & ({ folder: TripFolder } | { receipts: Order[]; first: boolean });

export function DocumentsScreen(): ReactNode {
  const t = useStrings();
  return (
    <SignedIn tab allowExpired title={t('documents')} message={t('signInMessage')}>
      <Folder />
    </SignedIn>
  );
}

function Folder(): ReactNode {
  const t = useStrings();
  const session = useSession();
  const trips = useTrips();
  const receipts = useReceipts();
  const folders = foldersOf(trips ?? [], receipts, useNow());
  const earlier = receipts.filter(({ tripId }) => !trips?.some(({ id }) => id === tripId));
  const items: Item[] = folders.map((folder) => ({ key: folder.trip.id, folder }));
  for (let at = 0; at < earlier.length; at += RECEIPTS_PER_CARD) {
    items.push({
      key: `receipts-${at}`,
      receipts: earlier.slice(at, at + RECEIPTS_PER_CARD),
      first: at === 0,
    });
  }

  function draw(item: Item): ReactElement {
    if ('folder' in item) return <TripDocuments {...item.folder} />;
    const list = (
      <List>
        {item.receipts.map((order) => (
          <ReceiptRow key={order.id} order={order} withReference />
        ))}
      </List>
    );
    return item.first ? <Section title={t('otherReceipts')}>{list}</Section> : list;
  }

  const empty =
    !trips && session === 'active' ? (
      <SkeletonCards count={2} />
    ) : (
      <EmptyState icon={Ticket} title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button label={t('bookFlight')} onPress={() => router.navigate('/book')} />
        <Button variant="secondary" label={t('addBooking')} onPress={() => router.push('/trips/add')} />
      </EmptyState>
    );
  return (
    <ListScreen
      tab
      title={t('documents')}
      onRefresh={syncNow}
      items={items}
      keyOf={({ key }) => key}
      renderItem={draw}
      empty={empty}
    >
      {session !== 'active' && <OfflineBanner />}
    </ListScreen>
  );
}
