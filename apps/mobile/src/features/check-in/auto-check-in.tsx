import type { Segment, Trip } from '@airline/domain/trip';
import { useMutation } from '@tanstack/react-query';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { api, saveTrip, unwrap, useErrorMessage, useOnline } from '@/data';
import { useFormat } from '@/i18n';
import { Button, Card, Notice, Section, Sheet, SwitchRow, Text, toast } from '@/ui';
import { DangerousGoods } from './dangerous-goods';
import { useStrings } from './strings';

/** `next` is the first flight whose check-in has yet to open. */
export function AutoCheckIn({ trip, next }: { trip: Trip; next: Segment }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const online = useOnline();
  const messageFor = useErrorMessage();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (enabled: boolean) => {
      const body = { enabled, dangerousGoodsAccepted: enabled };
      await saveTrip(
        await unwrap(api.PUT('/v1/trips/{id}/auto-check-in', { params: { path: { id: trip.id } }, body })),
      );
    },
    onSuccess: () => setAsking(false),
    onError: (failure, enabled) => enabled || toast(messageFor(failure), 'bad'),
  });

  const lacksDocuments =
    next.documentRule !== 'none' && trip.passengers.some(({ documentKind }) => !documentKind);
  const whenOn = lacksDocuments
    ? t('autoNeedsDocuments')
    : t('autoOn', { time: format.dateTime(next.checkInOpensAt) });
  return (
    <>
      <SwitchRow
        icon={Zap}
        label={t('auto')}
        description={trip.autoCheckIn ? whenOn : t('autoOff')}
        checked={trip.autoCheckIn}
        disabled={!online}
        onChange={(on) => (on ? setAsking(true) : mutate(false))}
      />
      <Sheet
        visible={asking}
        title={t('auto')}
        onClose={() => setAsking(false)}
        footer={<Button label={t('autoAccept')} loading={isPending} onPress={() => mutate(true)} />}
      >
        <Text tone="muted">{t('autoMessage')}</Text>
        <Section title={t('dangerousGoods')}>
          <Card>
            <DangerousGoods />
          </Card>
        </Section>
        {error && <Notice tone="bad" message={messageFor(error)} />}
      </Sheet>
    </>
  );
}
