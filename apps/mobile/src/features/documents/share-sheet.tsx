import type { Pass } from '@airline/domain/pass';
import { fullName, type Trip } from '@airline/domain/trip';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { api, unwrap, useErrorMessage } from '@/data';
import { shareLink } from '@/platform/share-link';
import { Button, Card, Notice, Sheet, Text } from '@/ui';
import { useStrings } from './strings';

const LINK = '/v1/trips/{id}/passes/{documentId}/link';

interface ShareSheetProps {
  trip: Trip;
  pass: Pass;
  onClose: () => void;
}

/** Making the link and sending it are two taps, because a browser opens its share sheet only straight from one. */
export function ShareSheet({
  trip,
  pass: { document, passenger, segment },
  onClose,
}: ShareSheetProps): ReactNode {
  const t = useStrings();
  const messageFor = useErrorMessage();
  const queries = useQueryClient();
  const options = { params: { path: { id: trip.id, documentId: document.id } } };
  const queryKey = ['pass-link', trip.id, document.id];
  const name = fullName(passenger);

  const link = useQuery({ queryKey, queryFn: () => unwrap(api.GET(LINK, options)), gcTime: 0 });
  const sending = useMutation({
    mutationFn: (url: string) =>
      shareLink(
        t('shareMessage', { name, flight: segment.flightNumber, city: segment.destinationAirport.city }),
        url,
      ),
  });
  const changing = useMutation({
    mutationFn: (shared: boolean) =>
      shared ? unwrap(api.PUT(LINK, options)) : unwrap(api.DELETE(LINK, options)).then(() => ({ url: null })),
    onSuccess(answer) {
      sending.reset();
      queries.setQueryData(queryKey, answer);
    },
  });
  const url = link.data?.url;
  const error = changing.error ?? link.error;

  const footer = url ? (
    <>
      <Button icon={Send} label={t('sendLink')} onPress={() => sending.mutate(url)} />
      <Button
        variant="danger"
        label={t('revoke')}
        loading={changing.isPending}
        onPress={() => changing.mutate(false)}
      />
    </>
  ) : (
    <Button
      icon={Link}
      label={t('createLink')}
      loading={changing.isPending}
      onPress={() => changing.mutate(true)}
    />
  );
  return (
    <Sheet visible title={t('shareTitle')} onClose={onClose} footer={footer}>
      <Text>{t('shareWhy', { name })}</Text>
      <Text variant="caption" tone="muted">
        {t('shareCaution')}
      </Text>
      {url ? (
        <Card>
          <Text variant="caption" selectable>
            {url}
          </Text>
        </Card>
      ) : null}
      {sending.data === 'copied' && <Notice tone="good" message={t('copied')} />}
      {sending.isError && <Notice tone="bad" message={t('copyByHand')} />}
      {changing.data?.url === null && <Notice tone="good" message={t('revoked')} />}
      {error && <Notice tone="bad" message={messageFor(error)} />}
    </Sheet>
  );
}
