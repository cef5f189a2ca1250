import { ticketNumberOf } from '@airline/domain/pass';
import { fullName, shownSegments, type Passenger, type Trip } from '@airline/domain/trip';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { RouteHeader } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Badge, Card, Fact, ListRow, Row, Sheet, Text } from '@/ui';
import { DownloadButton } from './download-button';
import { ticketPdf } from './downloads';
import { useStrings } from './strings';

/** One ticket covers all of a passenger's flights. It opens from the store, and only its PDF needs a connection. */
export function TicketRow({ trip, passenger }: { trip: Trip; passenger: Passenger }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const number = ticketNumberOf(trip, passenger.id) ?? '';
  const cancelled = trip.segments.length === 0 ? <Badge tone="bad" label={t('cancelled')} /> : undefined;
  const footer = (
    <DownloadButton variant="primary" label={t('savePdf')} download={ticketPdf(trip, passenger.id)} />
  );
  return (
    <>
      <ListRow
        icon={Ticket}
        title={t('ticket')}
        subtitle={fullName(passenger)}
        trailing={cancelled}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('ticket')} onClose={() => setOpen(false)} footer={footer}>
        <Card>
          {cancelled}
          <Fact label={t('passenger')} value={fullName(passenger)} />
          <Row wrap gap="lg" justify="space-between">
            <Fact label={t('ticketNumber')} value={number} />
            <Fact label={t('bookingRef')} value={trip.bookingRef} />
          </Row>
        </Card>
        {shownSegments(trip).map((segment) => (
          <Card key={segment.id}>
            <Text
              variant="label"
              tone="muted"
            >{`${segment.flightNumber} · ${format.date(segment.date)}`}</Text>
            <RouteHeader flights={[segment]} />
          </Card>
        ))}
      </Sheet>
    </>
  );
}
