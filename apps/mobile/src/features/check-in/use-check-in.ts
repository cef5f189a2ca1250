import {
  childrenSeatedApart,
  passengersToCheckIn,
  segmentsCheckedInWith,
  withLapInfants,
} from '@airline/domain/check-in';
import { localDate } from '@airline/domain/time';
import { documentRuleOf } from '@airline/domain/travel-documents';
import type { Passenger, Segment, Trip } from '@airline/domain/trip';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { api, ApiError, saveTrip, unwrap, useErrorMessage } from '@/data';
import { useFormat } from '@/i18n';
import { toast } from '@/ui';
import { useDocumentStrings } from './document-strings';
import { blankDocument, documentBody, type DocumentsForm } from './document-values';
import { useStrings } from './strings';

interface CheckInValues extends DocumentsForm {
  dangerousGoodsAccepted: boolean;
}

export interface CheckIn {
  form: UseFormReturn<CheckInValues>;
  segments: Segment[];
  /** Everyone who lacks a pass, and those of them who will be checked in. */
  waiting: Passenger[];
  going: Passenger[];
  toggle: (passenger: Passenger) => void;
  needsDocuments: boolean;
  /** Whether the passenger's document is being typed, rather than one given earlier being used. */
  isTyping: (passenger: Passenger) => boolean;
  replaceDocument: (passenger: Passenger) => void;
  submit: () => void;
  busy: boolean;
  error: string | null;
}

export function useCheckIn(trip: Trip, segment: Segment): CheckIn {
  const t = useStrings();
  const words = useDocumentStrings();
  const format = useFormat();
  const form = useForm<CheckInValues>({
    defaultValues: { documents: trip.passengers.map(blankDocument), dangerousGoodsAccepted: false },
  });
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [replacing, setReplacing] = useState<string[]>([]);

  const segments = segmentsCheckedInWith(trip, segment);
  const waiting = passengersToCheckIn(trip, segments);
  const staying = withLapInfants(segment, leftOut);
  const going = waiting.filter(({ id }) => !staying.includes(id));
  const needsDocuments = documentRuleOf(segments) !== 'none';
  const isTyping = ({ id, documentKind }: Passenger): boolean =>
    needsDocuments && (!documentKind || replacing.includes(id));

  const arrival = format.date(localDate((segments.at(-1) ?? segment).schedArr), 'medium');
  const messageFor = useErrorMessage({
    check_in_not_open: t('check_in_not_open'),
    check_in_closed: t('check_in_closed'),
    flight_cancelled: t('flight_cancelled'),
    sold_out: t('sold_out'),
    travel_document_expired: words('expiresTooSoon', { date: arrival }),
    passport_required: words('passportRequired'),
  });

  const { mutate, isPending, error } = useMutation({
    mutationFn: async ({ documents, dangerousGoodsAccepted }: CheckInValues) => {
      const passengers = going.map((passenger) => {
        const typed = documents[trip.passengers.indexOf(passenger)];
        return { id: passenger.id, ...(typed && isTyping(passenger) && documentBody(typed)) };
      });
      const body = { segmentId: segment.id, dangerousGoodsAccepted, passengers };
      return unwrap(api.POST('/v1/trips/{id}/check-in', { params: { path: { id: trip.id } }, body }));
    },
    onSuccess: async (checkedIn) => {
      await saveTrip(checkedIn);
      // The screen stays, to say that a child is seated apart.
      if (childrenSeatedApart(checkedIn, segments).length > 0 && going.length === waiting.length) return;
      toast(t('checkedIn'), 'good');
      router.dismissTo('/documents');
    },
    // A document given earlier may be the one at fault, so its fields open.
    onError: (failure) => {
      const paths = failure instanceof ApiError ? (failure.problem.errors ?? []).map(({ path }) => path) : [];
      const atFault = going.filter((_, index) =>
        paths.some((path) => path.startsWith(`passengers.${index}.`)),
      );
      setReplacing([...replacing, ...atFault.map(({ id }) => id)]);
    },
  });

  return {
    form,
    segments,
    waiting,
    going,
    toggle: ({ id }) =>
      setLeftOut(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id]),
    needsDocuments,
    isTyping,
    replaceDocument: ({ id }) => setReplacing([...replacing, id]),
    submit: form.handleSubmit((values) => mutate(values)),
    busy: isPending,
    error: error && messageFor(error),
  };
}
