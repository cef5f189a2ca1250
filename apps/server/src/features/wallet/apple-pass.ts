import type { Brand } from '@airline/domain/airline';
import { splitFlightNumber } from '@airline/domain/flight';
import { LANGUAGES, type Language } from '@airline/domain/language';
import { expectedTimes, passFace, type PassField } from '@airline/domain/pass-face';
import { PASS_WORDS } from '@airline/domain/pass-words';
import type { Pass } from '@airline/domain/pass';
import { atSameAirport, HOUR, instantOf, utcTime } from '@airline/domain/time';
import { completesAt } from '@airline/domain/trip';
import type { Field, PassProps, Semantics } from 'passkit-generator';
import type { UnsignedPass } from '../../adapters/wallet/index.ts';

const OWN_WORDS: Record<Language, { contact: string; valid: string; isNow: string }> = {
  en: { contact: 'Contact us', valid: 'Checked in', isNow: 'is now' },
  nb: { contact: 'Kontakt oss', valid: 'Sjekket inn', isNow: 'er nå' },
};

/** The pass is offered on the lock screen from the time that travellers reach the airport. */
const RELEVANT_BEFORE_BOARDING = 3 * HOUR;

function rgb(hex: string): string {
  return `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;
}

type Layout = Record<`${'header' | 'primary' | 'secondary' | 'auxiliary' | 'back'}Fields`, Field[]>;

/** Times are text, because Wallet would show a date in the phone's zone and not the airport's. */
function layoutIn(language: Language, pass: Pass, brand: Brand): Layout {
  const face = passFace(pass, language);
  const words = { ...PASS_WORDS[language], ...OWN_WORDS[language] };
  const plain = (key: string, field: PassField): Field => ({ key, ...field });
  const announced = (key: string, field: PassField): Field => ({
    ...plain(key, field),
    changeMessage: `${field.label} ${words.isNow} %@`,
  });
  const { phone, email, url } = brand.contact;
  return {
    headerFields: [announced('gate', face.gate), announced('seat', face.seat)],
    primaryFields: [
      plain('origin', { label: face.origin.city, value: face.origin.code }),
      plain('destination', { label: face.destination.city, value: face.destination.code }),
    ],
    auxiliaryFields: [
      plain('flight', face.flight),
      plain('date', face.date),
      announced('boarding', face.boarding),
      announced('departure', { label: words.departure, value: face.origin.time }),
    ],
    secondaryFields: [
      plain('passenger', face.passenger),
      ...(face.fastTrack ? [plain('fastTrack', { label: '', value: face.fastTrack })] : []),
      plain('sequence', face.sequence),
    ],
    backFields: [
      { key: 'status', label: words.status, value: face.invalid?.text ?? words.valid, changeMessage: '%@' },
      plain('bookingRef', face.bookingRef),
      announced('terminal', face.terminal),
      plain('arrival', { label: words.arrival, value: face.destination.time }),
      plain('checkedBags', face.checkedBags),
      ...(face.operatedBy ? [plain('operatedBy', face.operatedBy)] : []),
      plain('contact', { label: words.contact, value: [phone, email, url].join('\n') }),
    ],
  };
}

/** Wallet looks each text up in the phone's language, so one pass serves all: the English text is the key. */
function translationsOf(pass: Pass, brand: Brand): UnsignedPass['translations'] {
  const texts = (language: Language): string[] => [
    PASS_WORDS[language].boardingPass,
    ...Object.values(layoutIn(language, pass, brand))
      .flat()
      .flatMap(({ label, value, changeMessage }) => [label ?? '', String(value), changeMessage ?? '']),
  ];
  const keys = texts('en');
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      Object.fromEntries(texts(language).flatMap((text, at) => (text ? [[keys[at], text]] : []))),
    ]),
  );
}

function semanticsOf({ bookingRef, document, passenger, segment }: Pass, brand: Brand): Semantics {
  const { carrier, number } = splitFlightNumber(segment.flightNumber);
  const { originAirport: from, destinationAirport: to, boardingTime, schedDep } = segment;
  const { departure, arrival } = expectedTimes(segment);
  const [, seatRow, seatNumber] = /^(\d+)(\D+)$/.exec(document.seatCode ?? '') ?? [];
  const boardingLead = instantOf(departure) - instantOf(boardingTime);
  return {
    transitProvider: brand.name,
    airlineCode: carrier,
    flightNumber: parseInt(number, 10),
    flightCode: segment.flightNumber,
    confirmationNumber: bookingRef,
    passengerName: { givenName: passenger.firstName, familyName: passenger.lastName },
    originalDepartureDate: schedDep,
    originalBoardingDate: atSameAirport(instantOf(schedDep) - boardingLead, schedDep),
    originalArrivalDate: segment.schedArr,
    currentDepartureDate: departure,
    currentBoardingDate: boardingTime,
    currentArrivalDate: arrival,
    departureAirportCode: from.code,
    departureAirportName: from.name,
    departureCityName: from.city,
    departureLocationTimeZone: from.timeZone,
    departureLocation: { latitude: from.latitude, longitude: from.longitude },
    departureGate: segment.gate ?? undefined,
    departureTerminal: segment.terminal ?? undefined,
    destinationAirportCode: to.code,
    destinationAirportName: to.name,
    destinationCityName: to.city,
    destinationLocationTimeZone: to.timeZone,
    destinationLocation: { latitude: to.latitude, longitude: to.longitude },
    destinationTerminal: segment.arrivalTerminal ?? undefined,
    boardingSequenceNumber: document.sequenceNumber?.toString(),
    seats: seatRow ? [{ seatRow, seatNumber }] : undefined,
    securityScreening: document.fastTrack ? PASS_WORDS.en.fastTrack : undefined,
  };
}

/** All of a pass that comes from the booking and the brand. Signing adds whose it is and where it gets its updates. */
export function applePassContent(pass: Pass, brand: Brand): PassProps {
  const { bookingRef, document, segment } = pass;
  return {
    formatVersion: 1,
    organizationName: brand.name,
    logoText: brand.name,
    description: PASS_WORDS.en.boardingPass,
    groupingIdentifier: `${bookingRef}-${segment.flightId}`,
    backgroundColor: rgb(brand.colors.primary),
    foregroundColor: rgb('#ffffff'),
    labelColor: rgb(brand.colors.accent),
    voided: !document.valid,
    expirationDate: utcTime(completesAt([segment])),
    relevantDates: [
      {
        startDate: utcTime(instantOf(segment.boardingTime) - RELEVANT_BEFORE_BOARDING),
        endDate: utcTime(instantOf(expectedTimes(segment).arrival)),
      },
    ],
    barcodes: [{ format: 'PKBarcodeFormatQR', message: document.barcodeData, messageEncoding: 'iso-8859-1' }],
    preferredStyleSchemes: ['semanticBoardingPass', 'boardingPass'],
    semantics: semanticsOf(pass, brand),
    boardingPass: { transitType: 'PKTransitTypeAir', ...layoutIn('en', pass, brand) },
  };
}

export function applePass(
  pass: Pass,
  brand: Brand,
  service: Pick<PassProps, 'serialNumber' | 'authenticationToken' | 'webServiceURL'>,
): UnsignedPass {
  return {
    content: { ...applePassContent(pass, brand), ...service },
    translations: translationsOf(pass, brand),
  };
}
