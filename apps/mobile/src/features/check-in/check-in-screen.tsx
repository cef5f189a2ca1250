import { checkInStateOf, segmentForCheckIn, segmentsCheckedInWith } from '@airline/domain/check-in';
import { fullName, type Segment, type Trip } from '@airline/domain/trip';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useNow } from '@/data';
import { ContactNote, TripGate } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import { Button, List, ListRow, Notice } from '@/ui';
import { CheckInForm } from './check-in-form';
import { CheckInFrame } from './check-in-frame';
import { PassengerReadiness } from './passenger-readiness';
import { SeatedApart } from './seated-apart';
import { useStrings } from './strings';
import { usePlaceOf } from './use-place-of';

interface StateProps {
  trip: Trip;
  segment: Segment;
}

function NotOpen({ trip, segment }: StateProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const footer = <Button label={t('checkIn')} disabled onPress={() => undefined} />;
  return (
    <CheckInFrame trip={trip} segments={segmentsCheckedInWith(trip, segment)} footer={footer}>
      <Notice
        tone="accent"
        icon={CalendarClock}
        title={t('opensAt', { time: format.dateTime(segment.checkInOpensAt) })}
        message={t('opensMessage', { city: segment.originAirport.city })}
      />
      <PassengerReadiness trip={trip} />
    </CheckInFrame>
  );
}

function CheckedIn({ trip, segment }: StateProps): ReactNode {
  const t = useStrings();
  const segments = segmentsCheckedInWith(trip, segment);
  const placeOf = usePlaceOf(trip, segments);
  const footer = (
    <Button label={t('showPasses')} icon={QrCode} onPress={() => router.dismissTo('/documents')} />
  );
  return (
    <CheckInFrame trip={trip} segments={segments} footer={footer}>
      <Notice tone="good" title={t('checkedIn')} message={t('checkedInMessage')} />
      <SeatedApart trip={trip} segments={segments} />
      <List>
        {trip.passengers.map((passenger) => (
          <ListRow key={passenger.id} title={fullName(passenger)} value={placeOf(passenger)} />
        ))}
      </List>
    </CheckInFrame>
  );
}

function Closed({ trip, segment }: StateProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <CheckInFrame trip={trip} segments={[segment]}>
      <Notice
        tone="warn"
        title={t('closed')}
        message={t('closedMessage', { time: format.dateTime(segment.checkInClosesAt) })}
      />
      <ContactNote />
    </CheckInFrame>
  );
}

function Cancelled({ trip, segment }: StateProps): ReactNode {
  const t = useStrings();
  const footer = (
    <Button label={t('seeOptions')} onPress={() => router.replace(`/trips/${trip.id}/rebook`)} />
  );
  return (
    <CheckInFrame trip={trip} segments={[segment]} footer={footer}>
      <Notice tone="bad" title={t('cancelled', { flight: segment.flightNumber })} />
    </CheckInFrame>
  );
}

function WithPartner({ trip, segment }: StateProps): ReactNode {
  const t = useStrings();
  const { name: partner = '', checkInUrl } = segment.operatedBy ?? {};
  const footer = checkInUrl && (
    <Button
      label={t('openPartner', { partner })}
      icon={ExternalLink}
      onPress={() => Linking.openURL(checkInUrl)}
    />
  );
  return (
    <CheckInFrame trip={trip} segments={[segment]} footer={footer}>
      <Notice
        title={t('withPartner', { partner })}
        message={t('withPartnerMessage', {
          partner,
          flight: segment.flightNumber,
          reference: trip.bookingRef,
        })}
      />
    </CheckInFrame>
  );
}

const STATES = {
  not_open: NotOpen,
  open: CheckInForm,
  checked_in: CheckedIn,
  closed: Closed,
  cancelled: Cancelled,
  with_partner: WithPartner,
};

function CheckIn({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings();
  const now = useNow();
  const segment = segmentForCheckIn(trip, now);
  if (!segment) {
    return (
      <CheckInFrame trip={trip} segments={[]}>
        <Notice message={t('noFlights')} />
      </CheckInFrame>
    );
  }
  const State = STATES[checkInStateOf(trip, segment, now)];
  return <State key={segment.id} trip={trip} segment={segment} />;
}

export function CheckInScreen(): ReactNode {
  const t = useStrings();
  return <TripGate title={t('title')}>{(trip) => <CheckIn trip={trip} />}</TripGate>;
}
