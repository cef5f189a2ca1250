import type { Order } from '@airline/domain/order';
import { router, type Href } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { syncNow, useProfile, useTrip } from '@/data';
import { PassengerReadiness } from '@/features/check-in';
import { RouteHeader } from '@/features/itinerary';
import { useFormat } from '@/i18n';
import {
  announce,
  Button,
  Card,
  Column,
  Icon,
  makeStyles,
  Night,
  Perforation,
  Screen,
  space,
  Text,
} from '@/ui';
import { OrderSummary } from './order-summary';
import { forgetOrder, pendingOrder } from './pending-order';
import { useStrings } from './strings';

function Tick(): ReactNode {
  return (
    <View style={useStyles().tick}>
      <Icon icon={Check} size={30} tone="onAction" />
    </View>
  );
}

/** Leaves the steps of the purchase behind, so that Back from the trip leads to Trips. */
function leaveFor(href?: Href): void {
  router.dismissTo('/trips');
  if (href) router.push(href);
}

interface ConfirmationProps {
  order: Order;
  onPaid?: () => void;
}

export function Confirmation({ order, onPaid }: ConfirmationProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const styles = useStyles();
  const profile = useProfile();
  const trip = useTrip(order.tripId ?? undefined);
  const [synced, setSynced] = useState(false);
  const heading = t(`paid_${order.kind}`);

  const settle = useEffectEvent(() => {
    const pending = pendingOrder.get();
    if (pending?.orderId === order.id) onPaid?.();
    void forgetOrder(order.id);
    void syncNow().finally(() => setSynced(true));
    announce(heading);
  });
  useEffect(() => settle(), []);

  const pass = trip?.documents.find(({ kind, valid }) => valid && kind === 'boarding_pass');
  const reissued = order.kind === 'extras' && synced && pass;
  const footer = (
    <>
      {order.tripId && (
        <Button
          label={t('viewTrip')}
          loading={!synced && !trip}
          onPress={() => leaveFor(`/trips/${order.tripId}`)}
        />
      )}
      {reissued ? (
        <Button variant="secondary" label={t('viewPass')} onPress={() => leaveFor(`/pass/${reissued.id}`)} />
      ) : (
        <Button variant="plain" label={t('done')} onPress={leaveFor} />
      )}
    </>
  );

  return (
    <Screen title={t('confirmation')} back={false} footer={footer}>
      <Card flush>
        <Night style={styles.hero}>
          <Tick />
          <Text variant="title" heading={2} center>
            {heading}
          </Text>
          <Column gap="none" align="center" accessible>
            <Text variant="overline" tone="muted">
              {t('bookingRef')}
            </Text>
            <Text variant="display" tone="accent" selectable testID="booking-ref" style={styles.reference}>
              {order.bookingRef}
            </Text>
          </Column>
        </Night>
        <Perforation />
        <Column gap="lg" style={styles.stub}>
          {order.kind !== 'extras' &&
            trip?.slices.map(({ id }) => {
              const flights = trip.segments.filter(({ sliceId }) => sliceId === id);
              return (
                flights[0] && (
                  <Column key={id} gap="xs">
                    <Text variant="overline" tone="muted">
                      {format.date(flights[0].schedDep)}
                    </Text>
                    <RouteHeader flights={flights} />
                  </Column>
                )
              );
            })}
          {reissued && <Text>{t('reissued')}</Text>}
          <Text variant="caption" tone="muted">
            {t('receipt', { email: profile?.email ?? '' })}
          </Text>
        </Column>
      </Card>
      {trip && order.kind === 'booking' && <PassengerReadiness trip={trip} />}
      <OrderSummary order={order} />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { alignItems: 'center', gap: space.lg, padding: space.xl },
  tick: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
  reference: { letterSpacing: 4 },
  stub: { padding: space.lg, paddingTop: space.xl },
}));
