import type { NextStep } from '@airline/domain/next-step';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useSession } from '@/data';
import { Button, Column, Text } from '@/ui';
import { useStrings } from './strings';
import { useStepWords } from './use-step-words';

export function StepHeadline({ step }: { step: NextStep }): ReactNode {
  const { headline, detail } = useStepWords(step);
  const alarming = ['cancelled', 'rebook', 'diverted'].includes(step.kind);
  return (
    <Column gap="xxs">
      <Text variant="heading" tone={alarming ? 'bad' : 'text'}>
        {headline}
      </Text>
      {detail ? <Text tone="muted">{detail}</Text> : null}
    </Column>
  );
}

export function PassButton({ passId }: { passId: string }): ReactNode {
  const t = useStrings();
  return <Button icon={QrCode} label={t('showPass')} onPress={() => router.push(`/pass/${passId}`)} />;
}

export function CheckInButton({
  tripId,
  open,
  quiet,
}: {
  tripId: string;
  open: boolean;
  quiet?: boolean;
}): ReactNode {
  const t = useStrings();
  const connected = useSession() === 'active';
  return (
    <Button
      label={t('checkIn')}
      variant={quiet ? 'secondary' : 'primary'}
      disabled={!open || !connected}
      onPress={() => router.push(`/trips/${tripId}/check-in`)}
    />
  );
}
