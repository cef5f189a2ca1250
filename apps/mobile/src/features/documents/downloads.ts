import type { Order } from '@airline/domain/order';
import type { Trip } from '@airline/domain/trip';
import { api, onSignOut, unwrap } from '@/data';
import { language } from '@/i18n';
import { files } from '@/platform/files';

export interface Download {
  name: string;
  type: string;
  fetch: () => Promise<ArrayBuffer>;
}

const PDF = 'application/pdf';

onSignOut(files.forget);

function request<const Query extends object>(id: string, query: Query) {
  return {
    params: { path: { id }, query: { ...query, language: language.get() } },
    parseAs: 'arrayBuffer',
  } as const;
}

export function passesPdf(trip: Trip, documentId?: string): Download {
  const fetch = () => unwrap(api.GET('/v1/trips/{id}/passes.pdf', request(trip.id, { documentId })));
  return { name: `boarding-pass-${trip.bookingRef}.pdf`, type: PDF, fetch };
}

export function ticketPdf(trip: Trip, passengerId: string): Download {
  const fetch = () => unwrap(api.GET('/v1/trips/{id}/tickets.pdf', request(trip.id, { passengerId })));
  return { name: `ticket-${trip.bookingRef}.pdf`, type: PDF, fetch };
}

export function receiptPdf(order: Order): Download {
  const fetch = () => unwrap(api.GET('/v1/orders/{id}/receipt.pdf', request(order.id, {})));
  return { name: `receipt-${order.id.slice(0, 8)}.pdf`, type: PDF, fetch };
}

export function calendarFile(trip: Trip): Download {
  const fetch = () => unwrap(api.GET('/v1/trips/{id}/calendar.ics', request(trip.id, {})));
  return { name: `trip-${trip.bookingRef}.ics`, type: 'text/calendar', fetch };
}
