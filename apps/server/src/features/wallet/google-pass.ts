import type { Brand } from '@airline/domain/airline';
import { splitFlightNumber, type Flight, type FlightStatus } from '@airline/domain/flight';
import { LANGUAGES, type Language } from '@airline/domain/language';
import { expectedTimes } from '@airline/domain/pass-face';
import { PASS_WORDS } from '@airline/domain/pass-words';
import type { Pass } from '@airline/domain/pass';
import type { AirportTime } from '@airline/domain/time';
import { fullName } from '@airline/domain/trip';

const STATUSES: Record<FlightStatus, string> = {
  scheduled: 'SCHEDULED',
  on_time: 'SCHEDULED',
  delayed: 'SCHEDULED',
  boarding: 'SCHEDULED',
  departed: 'ACTIVE',
  landed: 'LANDED',
  cancelled: 'CANCELLED',
  diverted: 'REDIRECTED',
};

/** Google refuses a time that has an offset. */
function wallClock(time: AirportTime): string {
  return time.slice(0, 19);
}

function localized(textIn: (language: Language) => string): object {
  const [defaultValue, ...translatedValues] = LANGUAGES.map((language) => ({
    language,
    value: textIn(language),
  }));
  return { defaultValue, translatedValues };
}

/** One class for each dated flight, shared by all its passengers. */
export function flightClass(
  flight: Flight,
  issuer: { id: string; brand: Brand; logoUrl: string },
): { id: string } & Record<string, unknown> {
  const { carrier, number } = splitFlightNumber(flight.flightNumber);
  const { departure, arrival } = expectedTimes(flight);
  const { brand } = issuer;
  return {
    id: `${issuer.id}.${flight.flightId}`,
    issuerName: brand.name,
    reviewStatus: 'UNDER_REVIEW',
    hexBackgroundColor: brand.colors.primary,
    // Whoever checks a family in and each of its members may all keep the same pass.
    multipleDevicesAndHoldersAllowedStatus: 'MULTIPLE_HOLDERS',
    flightHeader: {
      carrier: {
        carrierIataCode: carrier,
        ...(carrier === brand.code && {
          airlineName: localized(() => brand.name),
          airlineLogo: { sourceUri: { uri: issuer.logoUrl } },
        }),
      },
      flightNumber: number.replace(/\D/g, ''),
      flightNumberDisplayOverride: flight.flightNumber,
      ...(flight.operatedBy && { operatingCarrier: { carrierIataCode: flight.operatedBy.code } }),
    },
    origin: {
      airportIataCode: flight.origin,
      terminal: flight.terminal ?? undefined,
      gate: flight.gate ?? undefined,
    },
    destination: { airportIataCode: flight.destination, terminal: flight.arrivalTerminal ?? undefined },
    flightStatus: STATUSES[flight.flightStatus],
    localBoardingDateTime: wallClock(flight.boardingTime),
    localScheduledDepartureDateTime: wallClock(flight.schedDep),
    localScheduledArrivalDateTime: wallClock(flight.schedArr),
    localEstimatedOrActualDepartureDateTime: wallClock(departure),
    localEstimatedOrActualArrivalDateTime: wallClock(arrival),
  };
}

/** Its id is the wallet serial, so a reissue replaces the pass that the traveller has saved. */
export function flightObject(
  { bookingRef, document, passenger, segment }: Pass,
  issuerId: string,
): { id: string; classId: string } & Record<string, unknown> {
  const note = (id: 'fastTrack' | 'checkedBags', body: string): object => ({
    id,
    localizedHeader: localized((language) => PASS_WORDS[language][id]),
    body,
  });
  return {
    id: `${issuerId}.${document.walletSerial}`,
    classId: `${issuerId}.${segment.flightId}`,
    state: document.valid ? 'ACTIVE' : 'INACTIVE',
    passengerName: fullName(passenger),
    reservationInfo: { confirmationCode: bookingRef },
    barcode: { type: 'QR_CODE', value: document.barcodeData, alternateText: bookingRef },
    boardingAndSeatingInfo: {
      seatNumber: document.seatCode ?? undefined,
      sequenceNumber: document.sequenceNumber?.toString(),
    },
    textModulesData: [
      ...(document.fastTrack ? [note('fastTrack', '✓')] : []),
      note('checkedBags', String(document.checkedBags)),
    ],
  };
}
