import type { Trip } from '@airline/domain/trip';
import { useMutation } from '@tanstack/react-query';
import { api, dropTrip, errorCode, saveTrip, syncNow, unwrap, useErrorMessage } from '@/data';
import { confirm, goBack, toast } from '@/ui';
import { useStrings } from './strings';

export function useTripActions(trip: Trip): {
  refresh: () => Promise<unknown>;
  remove: () => Promise<void>;
  removing: boolean;
} {
  const t = useStrings();
  const explain = useErrorMessage();
  const params = { path: { id: trip.id } };

  const removal = useMutation({
    mutationFn: () =>
      unwrap(api.DELETE('/v1/trips/{id}', { params })).catch((error: unknown) => {
        // Already deleted, from another device or by a request whose reply was lost.
        if (errorCode(error) !== 'not_found') throw error;
      }),
    async onSuccess() {
      goBack('/trips');
      toast(t('deleted'));
      await dropTrip(trip.id);
    },
    onError: (error) => toast(explain(error), 'bad'),
  });

  return {
    removing: removal.isPending,
    refresh: () =>
      unwrap(api.POST('/v1/trips/{id}/refresh', { params })).then(saveTrip, (error: unknown) => {
        toast(explain(error), 'warn');
        return syncNow();
      }),
    async remove() {
      const message = t('deleteMessage', { reference: trip.bookingRef });
      if (await confirm({ title: t('deleteQuestion'), message, confirmLabel: t('delete'), danger: true }))
        removal.mutate();
    },
  };
}
