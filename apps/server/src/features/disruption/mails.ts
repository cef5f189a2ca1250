import { formatDate, formatMoney } from '@airline/domain/format';
import type { Language } from '@airline/domain/language';
import type { SliceRights } from '@airline/domain/rights';
import { summariseRights } from '@airline/domain/rights-words';
import { localClock } from '@airline/domain/time';
import type { Itinerary, Segment } from '@airline/domain/trip';
import { TRIP_CODE_MINUTES } from '@airline/domain/trip-code';
import type { MailContent } from '../../adapters/mail/index.ts';

const en = {
  reference: 'Booking reference',
  openTrip: 'Open your trip',
  cancelled: (flight: string, city: string) => `${flight} to ${city} is cancelled`,
  rebook: 'We are sorry. Choose another flight for everyone at no cost, or take a refund.',
  contact: 'We are sorry. Contact us for another flight or a refund.',
  rights: (city: string) => `Your rights on the way to ${city}`,
  late: 'We are sorry that your journey is delayed.',
  under: (law: string) => `Your rights under ${law}:`,
  caveat:
    'This is worked out from what has been announced so far. Compensation is not owed when the cause was extraordinary, such as severe weather. Keep your receipts.',
  givenUp: (reference: string) => `Your flights on ${reference} are cancelled`,
  refunded: (amount: string) => `${amount} is on its way back to the payment that you used.`,
  noRefund: 'The fare gives no refund.',
  code: (reference: string) => `Your code for booking ${reference}`,
  codeUse: `Enter this code in the app to change or cancel the booking, or to claim compensation. It lasts ${TRIP_CODE_MINUTES} minutes.`,
  codeNote: 'If you did not ask for it, give it to nobody. The booking cannot be changed without it.',
};

const nb: typeof en = {
  reference: 'Bestillingsreferanse',
  openTrip: 'Åpne reisen',
  cancelled: (flight, city) => `${flight} til ${city} er innstilt`,
  rebook: 'Vi beklager. Velg en ny flyvning for alle uten kostnad, eller få pengene tilbake.',
  contact: 'Vi beklager. Kontakt oss for ny flyvning eller refusjon.',
  rights: (city) => `Dine rettigheter på vei til ${city}`,
  late: 'Vi beklager at reisen din er forsinket.',
  under: (law) => `Dine rettigheter etter ${law}:`,
  caveat:
    'Dette er regnet ut fra det som er meldt så langt. Du har ikke krav på erstatning når årsaken var ekstraordinær, for eksempel uvær. Ta vare på kvitteringene.',
  givenUp: (reference) => `Flyvningene på ${reference} er avbestilt`,
  refunded: (amount) => `${amount} er på vei tilbake til betalingsmåten du brukte.`,
  noRefund: 'Billetten gir ingen refusjon.',
  code: (reference) => `Koden din for bestilling ${reference}`,
  codeUse: `Skriv inn koden i appen for å endre eller avbestille reisen, eller kreve erstatning. Den varer i ${TRIP_CODE_MINUTES} minutter.`,
  codeNote: 'Hvis du ikke ba om den, må du ikke gi den til noen. Bestillingen kan ikke endres uten den.',
};

const WORDS = { en, nb };

/** What has happened to a booking, and to which of its flights. */
export type Happening = { segments: Segment[] } & (
  | { kind: 'cancelled'; rights: SliceRights | undefined; canRebook: boolean }
  | { kind: 'rights'; rights: SliceRights }
  | { kind: 'given_up'; refundMinor: number }
);

function wording(trip: Itinerary, happening: Happening, language: Language): [title: string, lead: string] {
  const words = WORDS[language];
  const last = happening.segments.at(-1);
  const city = last?.destinationAirport.city ?? '';
  if (happening.kind === 'rights') return [words.rights(city), words.late];
  if (happening.kind === 'cancelled') {
    return [
      words.cancelled(last?.flightNumber ?? '', city),
      happening.canRebook ? words.rebook : words.contact,
    ];
  }
  const amount = formatMoney(happening.refundMinor, trip.currency, language);
  return [
    words.givenUp(trip.bookingRef),
    happening.refundMinor > 0 ? words.refunded(amount) : words.noRefund,
  ];
}

export function disruptionMail(
  trip: Itinerary,
  happening: Happening,
  url: string,
  language: Language,
): MailContent {
  const words = WORDS[language];
  const [title, lead] = wording(trip, happening, language);
  const rights = happening.kind === 'given_up' ? undefined : happening.rights;
  const flights = happening.segments.map(({ flightNumber, origin, destination, schedDep }) => ({
    label: `${flightNumber} ${origin}–${destination}`,
    value: `${formatDate(schedDep, language)}, ${localClock(schedDep)}`,
  }));
  return {
    subject: title,
    heading: title,
    paragraphs: [
      lead,
      ...(rights ? [`${words.under(rights.law)} ${summariseRights(rights, language)}`] : []),
    ],
    rows: [...flights, { label: words.reference, value: trip.bookingRef, strong: true }],
    button: { label: words.openTrip, url },
    ...(rights && { note: words.caveat }),
  };
}

export function codeMail({ bookingRef }: Itinerary, code: string, language: Language): MailContent {
  const words = WORDS[language];
  const title = words.code(bookingRef);
  return { subject: title, heading: title, paragraphs: [words.codeUse], code, note: words.codeNote };
}
