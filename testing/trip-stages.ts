import { instantOf, MINUTE, utcTime } from '@airline/domain/time';
import type { Segment, Trip } from '@airline/domain/trip';
import type { Client } from './http.ts';

/** Checks everyone in for the first flight, with a passport where the route asks for a document. */
export function checkIn(traveller: Pick<Client, 'ok'>, trip: Trip): Promise<Trip> {
  const needsPassport = trip.segments.some(({ documentRule }) => documentRule !== 'none');
  const passport = needsPassport && {
    passportNumber: 'CF1234567',
    passportExpiry: `${new Date().getFullYear() + 5}-06-01`,
  };
  return traveller.ok('POST', `/v1/trips/${trip.id}/check-in`, {
    segmentId: trip.segments[0]!.id,
    dangerousGoodsAccepted: true,
    passengers: trip.passengers.map(({ id }) => ({ id, ...passport })),
  });
}

/** Changes a flight at the sandbox airline, which then tells the server. */
export async function changeFlight(
  sandbox: Pick<Client, 'ok'>,
  { flightNumber, date, origin, destination, schedDep }: Segment,
  {
    delayMinutes,
    ...news
  }: { status?: Segment['flightStatus']; gate?: string; delayMinutes?: number; [more: string]: unknown },
): Promise<void> {
  const departure = instantOf(schedDep);
  await sandbox.ok('POST', '/sandbox/flight-status', {
    ...{ flightNumber, date, origin, destination, schedDep: utcTime(departure) },
    ...(delayMinutes
      ? { status: 'delayed', estDep: utcTime(departure + delayMinutes * MINUTE) }
      : { status: 'on_time' }),
    ...news,
  });
}
