import { parseFlightNumber } from '@airline/domain/flight';
import { MINUTE, SECOND } from '@airline/domain/time';
import { XMLParser } from 'fast-xml-parser';
import { request } from 'undici';
import { z } from 'zod';
import type { AirportReport, StatusFeed } from './status-feed.ts';

const time = z.iso.datetime({ offset: true });

const listedFlight = z.object({
  flight_id: z.string(),
  schedule_time: time,
  arr_dep: z.enum(['A', 'D']),
  gate: z.string().optional(),
  delayed: z.string().optional(),
  status: z.object({ code: z.string(), time: time.optional() }).optional(),
});

const board = z.object({
  airport: z.object({ name: z.string(), flights: z.object({ flight: z.array(z.unknown()).default([]) }) }),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  // Gate "05" is not the number 5.
  parseTagValue: false,
  isArray: (name) => name === 'flight',
});

/** N, "new information", carries nothing that a traveller can act on. */
const EVENTS: Record<string, AirportReport['event']> = {
  E: 'estimated',
  D: 'happened',
  A: 'happened',
  C: 'cancelled',
};

/** One airline's flights on an airport's board. An entry that cannot be read costs only itself. */
export function readAvinorBoard(xml: string, carrier: string): AirportReport[] {
  const { airport } = board.parse(parser.parse(xml, true));
  return airport.flights.flight.flatMap((entry) => {
    const flight = listedFlight.safeParse(entry).data;
    const flightNumber = flight && parseFlightNumber(flight.flight_id, carrier);
    if (!flight || !flightNumber?.startsWith(carrier)) return [];
    const event = EVENTS[flight.status?.code ?? ''] ?? null;
    return {
      flightNumber,
      airport: airport.name,
      movement: flight.arr_dep === 'D' ? 'departure' : 'arrival',
      scheduled: flight.schedule_time,
      event,
      time: (event && flight.status?.time) ?? null,
      delayed: flight.delayed === 'Y',
      // REM is a remote stand, which is no gate to go to.
      gate: flight.gate && flight.gate !== 'REM' ? flight.gate : null,
    };
  });
}

/** Avinor's public feed of Norway's airports. */
export function createAvinorFeed(url: string, carrier: string): StatusFeed {
  return {
    minInterval: 3 * MINUTE,
    covers: (airport) => airport.country === 'NO' || airport.country === 'SJ',
    async read(airport) {
      const response = await request(url, {
        // The names are case-sensitive. With no direction, one request gives both arrivals and departures.
        query: { airport, TimeFrom: 6, TimeTo: 30 },
        signal: AbortSignal.timeout(20 * SECOND),
      });
      const xml = new TextDecoder('iso-8859-1').decode(await response.body.arrayBuffer());
      if (response.statusCode !== 200)
        throw new Error(`Avinor answered ${response.statusCode} for ${airport}.`);
      return readAvinorBoard(xml, carrier);
    },
  };
}
