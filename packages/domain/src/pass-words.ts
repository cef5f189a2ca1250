import type { Language } from './language.ts';

const en = {
  boardingPass: 'Boarding pass',
  passenger: 'Passenger',
  flight: 'Flight',
  date: 'Date',
  gate: 'Gate',
  seat: 'Seat',
  boarding: 'Boarding',
  departure: 'Departure',
  arrival: 'Arrival',
  terminal: 'Terminal',
  bookingRef: 'Reference',
  sequence: 'Sequence',
  checkedBags: 'Checked bags',
  fastTrack: 'Fast track',
  operatedBy: 'Operated by',
  status: 'Status',
  barcode: 'Boarding pass barcode',
  lap: 'On lap',
  invalid: {
    reissued: { title: 'Replaced', text: 'This pass is no longer valid. A newer one has been issued.' },
    rebooked: { title: 'Replaced', text: 'This pass is no longer valid. The flight has been changed.' },
    cancelled: { title: 'Invalid', text: 'This pass is no longer valid. It has been cancelled.' },
  },
};

export type PassWords = typeof en;

/** What is printed on a pass, the same on the screen, in a wallet and on paper. */
export const PASS_WORDS: Record<Language, PassWords> = {
  en,
  nb: {
    boardingPass: 'Boardingkort',
    passenger: 'Passasjer',
    flight: 'Flyvning',
    date: 'Dato',
    gate: 'Gate',
    seat: 'Sete',
    boarding: 'Boarding',
    departure: 'Avgang',
    arrival: 'Ankomst',
    terminal: 'Terminal',
    bookingRef: 'Referanse',
    sequence: 'Sekvens',
    checkedBags: 'Innsjekket bagasje',
    fastTrack: 'Fast track',
    operatedBy: 'Flys av',
    status: 'Status',
    barcode: 'Strekkode for boardingkort',
    lap: 'På fanget',
    invalid: {
      reissued: { title: 'Erstattet', text: 'Dette kortet er ikke lenger gyldig. Et nyere er utstedt.' },
      rebooked: { title: 'Erstattet', text: 'Dette kortet er ikke lenger gyldig. Flyvningen er endret.' },
      cancelled: { title: 'Ugyldig', text: 'Dette kortet er ikke lenger gyldig. Det er kansellert.' },
    },
  },
};
