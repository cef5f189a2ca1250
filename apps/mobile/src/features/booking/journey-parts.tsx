import type { Flight } from '@airline/domain/flight';
import { eveningBefore } from '@airline/domain/night-departure';
import { localClock, minutesBetween } from '@airline/domain/time';
import Handshake from 'lucide-react-native/icons/handshake';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n';
import { Card, Column, Icon, Notice, Row, Text, type Glyph } from '@/ui';
import { flightsOf, type Offer } from './draft';
import { fareOf } from './fares';
import { useStrings } from './strings';
import { TimesRow } from './times-row';

function Note({ icon, children }: { icon: Glyph; children: string }): ReactNode {
  return (
    <Row>
      <Icon icon={icon} size={16} tone="muted" />
      <Text variant="caption" tone="muted">
        {children}
      </Text>
    </Row>
  );
}

interface JourneyProps {
  flights: readonly Flight[];
  lead: string;
  detail: string;
}

/** One direction: its route and times, then whatever about it could surprise. */
export function Journey({ flights, lead, detail }: JourneyProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [first] = flights;
  const evening = first && eveningBefore(first.schedDep);
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <Text variant="label">{lead}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Row>
      <TimesRow flights={flights} />
      {flights.slice(1).map(({ flightId, originAirport, schedDep }, at) => (
        <Note key={flightId} icon={Repeat}>
          {t('connection', {
            city: originAirport.city,
            time: format.duration(minutesBetween(flights[at]?.schedArr ?? schedDep, schedDep)),
          })}
        </Note>
      ))}
      {flights.map(
        ({ flightId, flightNumber, operatedBy }) =>
          operatedBy && (
            <Note key={flightId} icon={Handshake}>
              {t('operatedBy', { flightNumber, airline: operatedBy.name })}
            </Note>
          ),
      )}
      {evening && (
        <Notice
          tone="warn"
          icon={Moon}
          message={t('nightDeparture', {
            day: format.date(first.schedDep, 'weekday'),
            time: localClock(first.schedDep),
            evening: format.date(evening, 'weekday'),
          })}
        />
      )}
    </Column>
  );
}

/** The chosen flights, for a last look before paying. */
export function ChosenJourneys({ offers }: { offers: readonly Offer[] }): ReactNode {
  const format = useFormat();
  return offers.map((offer) => {
    const flights = flightsOf(offer);
    const lead = flights[0] ? format.date(flights[0].schedDep) : '';
    const detail = [...flights.map(({ flightNumber }) => flightNumber), fareOf(offer)?.name].join(' · ');
    return (
      <Card key={offer.id}>
        <Journey flights={flights} lead={lead} detail={detail} />
      </Card>
    );
  });
}
