import { checkInStatus, windowOf } from '@airline/domain/check-in-window';
import { ticketNumberOf, validPasses } from '@airline/domain/pass';
import { shownSegments } from '@airline/domain/trip';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useNow } from '@/data';
import { useFormat } from '@/i18n';
import { List, ListRow, Section, Text } from '@/ui';
import { DownloadButton } from './download-button';
import { passesPdf } from './downloads';
import { FlightPasses } from './flight-passes';
import type { TripFolder } from './folder';
import { ReceiptRow } from './receipt-row';
import { useStrings } from './strings';
import { TicketRow } from './ticket-row';

export function TripDocuments({ trip, next, awaitsPass, flights, receipts }: TripFolder): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const checkIn = checkInStatus(windowOf(next), false, useNow());
  const outbound = shownSegments(trip).filter((segment, _, [first]) => segment.sliceId === first?.sliceId);
  const route = `${outbound[0]?.originAirport.city} – ${outbound.at(-1)?.destinationAirport.city}`;
  const reference = (
    <Text variant="overline" tone="muted" style={{ flexShrink: 0 }}>
      {trip.bookingRef}
    </Text>
  );
  return (
    <Section title={route} action={reference}>
      {flights.map((flight) => (
        <FlightPasses key={flight.segment.id} trip={trip} {...flight} />
      ))}
      <List>
        {awaitsPass && checkIn !== 'closed' && (
          <ListRow
            icon={QrCode}
            title={t('noPassYet')}
            subtitle={
              checkIn === 'open'
                ? t('checkInNow')
                : t('checkInFrom', { time: format.dateTime(next.checkInOpensAt) })
            }
            onPress={() =>
              router.push(checkIn === 'open' ? `/trips/${trip.id}/check-in` : `/trips/${trip.id}`)
            }
          />
        )}
        {trip.passengers
          .filter(({ id }) => ticketNumberOf(trip, id))
          .map((passenger) => (
            <TicketRow key={passenger.id} trip={trip} passenger={passenger} />
          ))}
        {receipts.map((order) => (
          <ReceiptRow key={order.id} order={order} />
        ))}
      </List>
      {validPasses(trip).length > 1 && (
        <DownloadButton compact variant="plain" label={t('printAll')} download={passesPdf(trip)} />
      )}
    </Section>
  );
}
