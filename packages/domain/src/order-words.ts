import type { PassengerType } from './ages.ts';
import { formatDate } from './format.ts';
import type { Language } from './language.ts';
import type { OrderFlight, OrderLine, PaymentMethodKind } from './order.ts';

interface Words {
  types: Record<PassengerType, string>;
  titles: Record<OrderLine['kind'], (line: OrderLine) => string>;
  methods: Record<PaymentMethodKind, string>;
}

const WORDS: Record<Language, Words> = {
  en: {
    types: { adult: 'adult', child: 'child', infant: 'infant' },
    titles: {
      fare: ({ fareName }) => (fareName ? `${fareName} fare` : 'Fare'),
      change: () => 'Change of flight',
      seat: ({ seatCode }) => `Seat ${seatCode}`,
      bag: ({ quantity }) => (quantity === 1 ? 'Extra bag' : `${quantity} extra bags`),
      fast_track: () => 'Fast track',
    },
    methods: { card: 'Card', apple_pay: 'Apple Pay', google_pay: 'Google Pay' },
  },
  nb: {
    types: { adult: 'voksen', child: 'barn', infant: 'spedbarn' },
    titles: {
      fare: ({ fareName }) => (fareName ? `${fareName}-billett` : 'Billett'),
      change: () => 'Endring av flyvning',
      seat: ({ seatCode }) => `Sete ${seatCode}`,
      bag: ({ quantity }) => (quantity === 1 ? 'Ekstra kolli' : `${quantity} ekstra kolli`),
      fast_track: () => 'Fast track',
    },
    methods: { card: 'Kort', apple_pay: 'Apple Pay', google_pay: 'Google Pay' },
  },
};

/** "XY2, XY14 OSL–BGO–TOS, 28 Mar 2027". */
export function describeFlights(flights: readonly OrderFlight[], language: Language): string {
  const [first] = flights;
  if (!first) return '';
  const numbers = flights.map((flight) => flight.flightNumber).join(', ');
  const route = [first.origin, ...flights.map((flight) => flight.destination)].join('–');
  return `${numbers} ${route}, ${formatDate(first.date, language, 'medium')}`;
}

/** A line as the order summary, the receipt and its e-mail all word it: what, then for whom and on which flight. */
export function describeLine(line: OrderLine, language: Language): { title: string; detail: string } {
  const words = WORDS[language];
  const type = line.passengerType ? `, ${words.types[line.passengerType]}` : '';
  return {
    title: words.titles[line.kind](line) + type,
    detail: [line.passengerName, describeFlights(line.flights, language)].filter(Boolean).join(' · '),
  };
}

export function describePaymentMethod(method: PaymentMethodKind, language: Language): string {
  return WORDS[language].methods[method];
}
