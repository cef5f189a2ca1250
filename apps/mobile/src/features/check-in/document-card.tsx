import type { Passenger, Trip } from '@airline/domain/trip';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { api, saveTrip, unwrap, useErrorMessage, useOnline } from '@/data';
import { Button, Card, Notice, Text, toast } from '@/ui';
import { DocumentFields } from './document-fields';
import { useDocumentStrings } from './document-strings';
import { blankDocument, documentBody, type DocumentsForm } from './document-values';
import { GivenDocument } from './given-document';

interface DocumentCardProps {
  trip: Trip;
  passenger: Passenger;
}

function DocumentForm({ trip, passenger, onSaved }: DocumentCardProps & { onSaved: () => void }): ReactNode {
  const t = useDocumentStrings();
  const online = useOnline();
  const messageFor = useErrorMessage({ issue_date_impossible: t('issueDateImpossible') });
  const form = useForm<DocumentsForm>({ defaultValues: { documents: trip.passengers.map(blankDocument) } });
  const { mutate, isPending, error } = useMutation({
    mutationFn: async ({ documents }: DocumentsForm) => {
      const params = { path: { id: trip.id, passengerId: passenger.id } };
      const body = documentBody(documents[trip.passengers.indexOf(passenger)] ?? blankDocument(passenger));
      await saveTrip(
        await unwrap(api.PUT('/v1/trips/{id}/passengers/{passengerId}/travel-document', { params, body })),
      );
    },
    onSuccess: () => {
      toast(t('saved'), 'good');
      onSaved();
    },
  });
  return (
    <FormProvider {...form}>
      <DocumentFields trip={trip} passenger={passenger} />
      {error && <Notice tone="bad" message={messageFor(error)} />}
      <Button
        label={t('save')}
        loading={isPending}
        disabled={!online}
        onPress={form.handleSubmit((values) => mutate(values))}
      />
      <Text variant="caption" tone="muted" center>
        {t('privacy')}
      </Text>
    </FormProvider>
  );
}

export function DocumentCard(props: DocumentCardProps): ReactNode {
  const [replacing, setReplacing] = useState(false);
  return (
    <Card>
      {props.passenger.documentKind && !replacing ? (
        <GivenDocument {...props} onReplace={() => setReplacing(true)} />
      ) : (
        <DocumentForm {...props} onSaved={() => setReplacing(false)} />
      )}
    </Card>
  );
}
