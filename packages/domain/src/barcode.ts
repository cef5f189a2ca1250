import { encode } from 'bcbp';
import type { PassengerType } from './ages.ts';
import { splitFlightNumber } from './flight.ts';
import { BARCODE_SURNAME_LENGTH, ticketSpelling } from './names.ts';
import type { CalendarDate } from './time.ts';

/** What one passenger's barcode for one flight holds. */
export interface BoardingPassFacts {
  bookingRef: string;
  firstName: string;
  lastName: string;
  /** On the day of this flight. */
  passengerType: PassengerType;
  /** An adult with an infant on their lap. */
  holdsInfant: boolean;
  flightNumber: string;
  origin: string;
  destination: string;
  /** The scheduled date at the origin. */
  date: CalendarDate;
  /** The date of issue, at the origin. */
  issuedOn: CalendarDate;
  /** The designator of the airline that issues the pass. */
  issuer: string;
  /** IATA's compartment letter: Y for economy, J for business. */
  compartment: string;
  /** Null for a lap infant. */
  seatCode: string | null;
  sequenceNumber: number | null;
  /** Thirteen digits, with or without the usual hyphen. */
  ticketNumber: string;
  checkedBags: number;
  fastTrack: boolean;
}

const NAME_LENGTH = 20;
const DESCRIPTIONS = { adult: '0', child: '3', infant: '4', adultWithInfant: '6' };
const CHECKED_IN = '1';
const MOBILE = 'M';
/** The allowance has room for one digit. */
const MOST_BAGS = 9;

/** The surname is cut first, so that the slash and an initial always fit. */
function barcodeName({ firstName, lastName }: BoardingPassFacts): string {
  const surname = ticketSpelling(lastName).slice(0, BARCODE_SURNAME_LENGTH).trim();
  return `${surname}/${ticketSpelling(firstName)}`.slice(0, NAME_LENGTH);
}

/** Pads the digits and leaves the letter after them: seat 7C is 007C, flight 12A is 0012A. */
function zeroPadded(text: string, digits: number): string {
  return text.replace(/^\d+/, (number) => number.padStart(digits, '0'));
}

/** The text of an IATA Resolution 792 barcode, version 6, with the conditional block that carries fast track. */
export function encodeBoardingPass(pass: BoardingPassFacts): string {
  const { carrier, number } = splitFlightNumber(pass.flightNumber);
  const ticketDigits = pass.ticketNumber.replace(/\D/g, '');
  const seatless = pass.passengerType === 'infant' ? 'INF' : '';
  // The library writes the UTC day of a Date, and a bare calendar date is midnight UTC on that very day.
  const flightDate = new Date(pass.date);
  // Readers take a flight dated before its pass to be next year's, so a reissue past midnight keeps the flight's day.
  const issuanceDate = new Date(pass.issuedOn < pass.date ? pass.issuedOn : pass.date);
  return encode({
    data: {
      passengerName: barcodeName(pass),
      passengerDescription: DESCRIPTIONS[pass.holdsInfant ? 'adultWithInfant' : pass.passengerType],
      checkInSource: MOBILE,
      boardingPassIssuanceSource: MOBILE,
      issuanceDate,
      documentType: 'B',
      boardingPassIssuerDesignator: pass.issuer,
      legs: [
        {
          operatingCarrierPNR: pass.bookingRef,
          departureAirport: pass.origin,
          arrivalAirport: pass.destination,
          operatingCarrierDesignator: carrier,
          flightNumber: zeroPadded(number, 4),
          flightDate,
          compartmentCode: pass.compartment,
          seatNumber: zeroPadded(pass.seatCode ?? seatless, 3),
          checkInSequenceNumber: zeroPadded(String(pass.sequenceNumber ?? ''), 4),
          passengerStatus: CHECKED_IN,
          airlineNumericCode: ticketDigits.slice(0, 3),
          serialNumber: ticketDigits.slice(3),
          marketingCarrierDesignator: carrier,
          freeBaggageAllowance: `${Math.min(pass.checkedBags, MOST_BAGS)}PC`,
          fastTrack: pass.fastTrack,
        },
      ],
    },
  });
}
