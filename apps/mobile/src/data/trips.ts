import { instantOf } from '@airline/domain/time';
import { shownSegments, type Trip } from '@airline/domain/trip';
import { api } from './api';
import { defineResource, type Resource } from './resource';
import { owner } from './session';
import { useStored } from './stored';

type Trips = Resource<{ trips: Trip[] }>;
const isWhole = ({ trips }: { trips: Trip[] }): boolean => Array.isArray(trips);

export const upcoming: Trips = defineResource('trips', (options) => api.GET('/v1/trips', options), {
  isWhole,
});

export const archive: Trips = defineResource('archive', (options) => api.GET('/v1/archive', options), {
  isWhole,
  onDemand: true,
});

/** Upcoming trips, soonest first. Undefined for a guest, and until the first sync. */
export function useTrips(): Trip[] | undefined {
  return useStored(upcoming)?.trips;
}

export function useTrip(id: string | undefined): Trip | undefined {
  return useTrips()?.find((trip) => trip.id === id);
}

function departureOf(trip: Trip): number {
  const [first] = shownSegments(trip);
  return first ? instantOf(first.schedDep) : 0;
}

/** Puts the trip that an action returned on every screen, and on disk. */
export async function saveTrip(trip: Trip): Promise<void> {
  if (!owner.get()) return;
  if (trip.status === 'completed') return dropFrom(upcoming, trip.id);
  const others = upcoming.get()?.trips.filter(({ id }) => id !== trip.id) ?? [];
  await upcoming.put({
    trips: [...others, trip].sort((one, other) => departureOf(one) - departureOf(other)),
  });
}

async function dropFrom(list: Trips, tripId: string): Promise<void> {
  const trips = list.get()?.trips;
  if (trips?.some(({ id }) => id === tripId))
    await list.put({ trips: trips.filter(({ id }) => id !== tripId) });
}

export async function dropTrip(tripId: string): Promise<void> {
  await Promise.all([dropFrom(upcoming, tripId), dropFrom(archive, tripId)]);
}

/** Runs when the stored trips change, by a sync, an action, another tab or a sign-out. */
export function onTripsChanged(listener: (trips: Trip[]) => void): () => void {
  let last = upcoming.get();
  return upcoming.subscribe(() => {
    if (upcoming.get() === last) return;
    last = upcoming.get();
    listener(last?.trips ?? []);
  });
}
