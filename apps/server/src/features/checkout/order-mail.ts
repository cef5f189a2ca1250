import { formatDate, formatMoney } from '@airline/domain/format';
import type { Language } from '@airline/domain/language';
import type { Order, OrderKind } from '@airline/domain/order';
import { describeLine, describePaymentMethod } from '@airline/domain/order-words';
import { totalOf } from '@airline/domain/pricing';
import type { MailContent } from '../../adapters/mail/index.ts';

interface Words {
  receiptSubject: (bookingRef: string) => string;
  done: Record<OrderKind, string>;
  reference: (bookingRef: string) => string;
  total: string;
  paidWith: string;
  date: string;
  openReceipt: string;
  refundSubject: string;
  lost: Record<OrderKind, string>;
  refunded: (amount: string) => string;
  orderNumber: (id: string) => string;
}

const WORDS: Record<Language, Words> = {
  en: {
    receiptSubject: (bookingRef) => `Your receipt for booking ${bookingRef}`,
    done: {
      booking: 'Your booking is confirmed',
      extras: 'Your extras are added',
      change: 'Your flights are changed',
    },
    reference: (bookingRef) =>
      `Your booking reference is ${bookingRef}. This receipt is also in the app, under Documents.`,
    total: 'Total',
    paidWith: 'Paid with',
    date: 'Date',
    openReceipt: 'Open the receipt',
    refundSubject: 'Your payment has been refunded',
    lost: {
      booking: 'Your payment came through after the seats were gone, so no booking was made.',
      extras: 'Your payment came through when the extras were no longer available, so nothing was added.',
      change:
        'Your payment came through when the new flights were no longer available, so your booking is unchanged.',
    },
    refunded: (amount) =>
      `We have refunded ${amount} to the card that you paid with. Your bank may take a few days to show it.`,
    orderNumber: (id) => `Order number ${id}`,
  },
  nb: {
    receiptSubject: (bookingRef) => `Kvittering for bestilling ${bookingRef}`,
    done: {
      booking: 'Bestillingen er bekreftet',
      extras: 'Tilleggene er lagt til',
      change: 'Flyvningene er endret',
    },
    reference: (bookingRef) =>
      `Bestillingsreferansen er ${bookingRef}. Kvitteringen ligger også i appen, under Dokumenter.`,
    total: 'Totalt',
    paidWith: 'Betalt med',
    date: 'Dato',
    openReceipt: 'Åpne kvitteringen',
    refundSubject: 'Betalingen er refundert',
    lost: {
      booking: 'Betalingen kom fram etter at setene var solgt, så det ble ingen bestilling.',
      extras: 'Betalingen kom fram da tilleggene ikke lenger var tilgjengelige, så ingenting ble lagt til.',
      change:
        'Betalingen kom fram da de nye flyvningene ikke lenger var tilgjengelige, så bestillingen er uendret.',
    },
    refunded: (amount) =>
      `Vi har refundert ${amount} til kortet du betalte med. Det kan ta noen dager før banken viser beløpet.`,
    orderNumber: (id) => `Ordrenummer ${id}`,
  },
};

function priceRows(
  { lines, totalMinor, currency }: Order,
  language: Language,
): NonNullable<MailContent['rows']> {
  return [
    ...lines.map((line) => {
      const { title, detail } = describeLine(line, language);
      return { label: `${title} · ${detail}`, value: formatMoney(totalOf([line]), currency, language) };
    }),
    { label: WORDS[language].total, value: formatMoney(totalMinor, currency, language), strong: true },
  ];
}

export function receiptMail(order: Order, language: Language, publicUrl: string): MailContent {
  const words = WORDS[language];
  const bookingRef = order.bookingRef ?? '';
  const method = order.paymentMethod && describePaymentMethod(order.paymentMethod, language);
  return {
    subject: words.receiptSubject(bookingRef),
    heading: words.done[order.kind],
    paragraphs: [words.reference(bookingRef)],
    rows: [
      ...priceRows(order, language),
      ...(method ? [{ label: words.paidWith, value: method }] : []),
      { label: words.date, value: formatDate(order.paidAt ?? order.createdAt, language, 'medium') },
    ],
    button: { label: words.openReceipt, url: `${publicUrl}/receipts/${order.id}` },
    note: words.orderNumber(order.id),
  };
}

export function refundMail(order: Order, language: Language): MailContent {
  const words = WORDS[language];
  return {
    subject: words.refundSubject,
    heading: words.refundSubject,
    paragraphs: [
      words.lost[order.kind],
      words.refunded(formatMoney(order.totalMinor, order.currency, language)),
    ],
    rows: priceRows(order, language),
    note: words.orderNumber(order.id),
  };
}
