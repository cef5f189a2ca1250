import type { FlightServices } from '@airline/airline-contract/offers';
import { checkInWindow } from '@airline/domain/check-in-window';
import { whyNoExtras, type SellingFlight } from '@airline/domain/extras';
import { minorDigits } from '@airline/domain/money';
import type { Fare } from '@airline/domain/trip';
import { seatMapOf } from '../cabins/inventory.ts';
import type { Flight } from '../flights/flight.ts';
import { progressOf } from '../flights/progress.ts';
import type { Sandbox } from '../sandbox.ts';

export const FARE_MARKUPS: Record<string, number> = { light: 1, standard: 1.35, flex: 2.1 };

export function money({ config }: Sandbox, wholeUnits: number): number {
  return Math.round(wholeUnits) * 10 ** minorDigits(config.currency);
}

export function fareOf(sandbox: Sandbox, code: string): Fare {
  const [light, flex] = [code === 'light', code === 'flex'];
  const name = light ? 'Light' : flex ? 'Flex' : 'Standard';
  const fees = {
    changeFeeMinor: light ? null : money(sandbox, flex ? 0 : 500),
    refundFeeMinor: flex ? 0 : null,
  };
  return {
    code,
    name,
    cabin: 'Economy',
    checkedBags: light ? 0 : flex ? 2 : 1,
    cabinBags: 1,
    seatIncluded: flex,
    fastTrackIncluded: flex,
    ...fees,
  };
}

export function sellingFlight(sandbox: Sandbox, flight: Flight): Omit<SellingFlight, 'travellers'> {
  return {
    flightId: flight.id,
    flightStatus: progressOf(sandbox, flight).status,
    partnerOperated: flight.operatedBy !== null,
    checkInClosesAt: checkInWindow(flight.schedDep, sandbox.config.policy.checkIn).closesAt,
  };
}

export function servicesOn(sandbox: Sandbox, flight: Flight, fare: Fare, ownerId?: string): FlightServices {
  const open = whyNoExtras(sellingFlight(sandbox, flight), sandbox.now) === null;
  const prices = { standard: fare.seatIncluded ? 0 : money(sandbox, 120), legroom: money(sandbox, 290) };
  const fastTrack = open && !fare.fastTrackIncluded && sandbox.config.airports[flight.origin]?.fastTrack;
  return {
    flightId: flight.id,
    seatMap: open ? seatMapOf(sandbox, flight, prices, ownerId) : null,
    bagPriceMinor: open ? money(sandbox, 350) : null,
    fastTrackPriceMinor: fastTrack ? money(sandbox, 150) : null,
  };
}
