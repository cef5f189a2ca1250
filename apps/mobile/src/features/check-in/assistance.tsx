import { ASSISTANCE_KINDS, type AssistanceKind, type Passenger, type Trip } from '@airline/domain/trip';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { api, saveTrip, unwrap, useErrorMessage, useOnline } from '@/data';
import { List, Notice, SwitchRow, Text, toast } from '@/ui';
import { useStrings } from './strings';

const ICONS = { wheelchair: Accessibility, sight: Eye, hearing: Ear };

export function Assistance({ trip, passenger }: { trip: Trip; passenger: Passenger }): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const messageFor = useErrorMessage();
  const { mutate, isPending, variables, error } = useMutation({
    // Each request carries the whole list, so they must reach the airline in the order they were made.
    scope: { id: `assistance-${passenger.id}` },
    mutationFn: async (assistance: AssistanceKind[]) => {
      const params = { path: { id: trip.id, passengerId: passenger.id } };
      await saveTrip(
        await unwrap(
          api.PUT('/v1/trips/{id}/passengers/{passengerId}/assistance', { params, body: { assistance } }),
        ),
      );
    },
    onSuccess: () => toast(t('assistanceSent'), 'good'),
  });
  if (!trip.verified) {
    const action = { label: t('verify'), onPress: () => router.push(`/trips/${trip.id}/verify`) };
    return <Notice message={t('assistanceVerify')} action={action} />;
  }

  const asked = isPending ? variables : passenger.assistance;
  return (
    <>
      <List>
        {ASSISTANCE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={ICONS[kind]}
            label={t(kind)}
            description={t(`${kind}Hint`)}
            checked={asked.includes(kind)}
            disabled={!online}
            onChange={(on) => mutate(on ? [...asked, kind] : asked.filter((other) => other !== kind))}
          />
        ))}
      </List>
      {error && <Notice tone="bad" message={messageFor(error)} />}
      <Text variant="caption" tone="muted" center>
        {t('assistanceHint')}
      </Text>
    </>
  );
}
