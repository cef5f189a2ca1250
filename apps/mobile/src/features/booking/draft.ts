import type { components } from '@airline/api-client';
import type { ExtraChoice } from '@airline/domain/extras';
import type { Flight } from '@airline/domain/flight';
import type { PartyCounts } from '@airline/domain/party';
import { localDate, type CalendarDate } from '@airline/domain/time';
import { defineLocal, useStored } from '@/data';
import type { PartyForm } from './party-form';

export type Offer = components['schemas']['Offer'];

export interface Search {
  origin: string | null;
  destination: string | null;
  returning: boolean;
  departure: CalendarDate | null;
  homecoming: CalendarDate | null;
  counts: PartyCounts;
}

const NEW_SEARCH: Search = {
  origin: null,
  destination: null,
  returning: true,
  departure: null,
  homecoming: null,
  counts: { adults: 1, children: 0, infants: 0 },
};

/** A booking in the making, on disk. Each step has its own entry, so that typing in one redraws no other. */
export const draft = {
  search: defineLocal('booking-search', NEW_SEARCH),
  /** By `Leg.key`, so a changed search drops only the choices that no longer fit it. */
  offers: defineLocal<Partial<Record<string, Offer>>>('booking-offers', {}),
  party: defineLocal<PartyForm | null>('booking-party', null),
  extras: defineLocal<ExtraChoice[]>('booking-extras', []),
};

export function changeSearch(change: Partial<Search>): void {
  const search = { ...draft.search.get(), ...change };
  const { departure, homecoming } = search;
  const backwards = departure && homecoming && homecoming < departure;
  void draft.search.set(backwards ? { ...search, homecoming: null } : search);
}

/** The home airport and the kind of trip are likely to be the same next time. */
export function finishDraft(): void {
  const { origin, returning } = draft.search.get();
  void draft.search.set({ ...NEW_SEARCH, origin, returning });
  void draft.offers.set({});
  void draft.party.set(null);
  void draft.extras.set([]);
}

/** One direction of a search. */
export interface Leg {
  key: string;
  origin: string;
  destination: string;
  date: CalendarDate;
}

/** None until the search is filled in. */
export function legsOf({ origin, destination, returning, departure, homecoming, counts }: Search): Leg[] {
  if (!origin || !destination || !departure) return [];
  const leg = (from: string, to: string, date: CalendarDate): Leg => ({
    key: [from, to, date, counts.adults, counts.children, counts.infants].join(' '),
    origin: from,
    destination: to,
    date,
  });
  const out = leg(origin, destination, departure);
  if (!returning) return [out];
  return homecoming ? [out, leg(destination, origin, homecoming)] : [];
}

export function flightsOf(offer: Offer): Flight[] {
  return offer.slices.flatMap(({ flights }) => flights);
}

export function flightDatesOf(offers: readonly Offer[]): CalendarDate[] {
  return offers.flatMap(flightsOf).map(({ schedDep }) => localDate(schedDep));
}

/** The offer for each direction, or null while one is missing. */
export function useChosenOffers(): Offer[] | null {
  const legs = legsOf(useStored(draft.search));
  const chosen = useStored(draft.offers);
  const offers = legs.flatMap(({ key }) => chosen[key] ?? []);
  return legs.length > 0 && offers.length === legs.length ? offers : null;
}
