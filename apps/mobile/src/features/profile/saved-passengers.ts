import type { components } from '@airline/api-client';
import { api, defineResource, unwrap, useStored } from '@/data';

export type SavedPassenger = components['schemas']['SavedPassenger'];
type Details = Omit<SavedPassenger, 'id' | 'type'>;

export const savedPassengers = defineResource(
  'saved-passengers',
  (options) => api.GET('/v1/saved-passengers', options),
  {
    isWhole: ({ passengers }) => Array.isArray(passengers),
  },
);

const NONE: SavedPassenger[] = [];

/** Oldest first, from the device's store. */
export function useSavedPassengers(): SavedPassenger[] {
  return useStored(savedPassengers)?.passengers ?? NONE;
}

function storeWithout(id: string, ...added: SavedPassenger[]): Promise<void> {
  const others = savedPassengers.get()?.passengers.filter((each) => each.id !== id) ?? [];
  const passengers = [...others, ...added].sort((one, other) =>
    one.dateOfBirth.localeCompare(other.dateOfBirth),
  );
  return savedPassengers.put({ passengers });
}

/** Changes the passenger with this id. With no id it adds one, unless that person is saved already. */
export async function savePassenger(body: Details, id?: string): Promise<void> {
  const saved = await unwrap(
    id
      ? api.PUT('/v1/saved-passengers/{id}', { params: { path: { id } }, body })
      : api.POST('/v1/saved-passengers', { body }),
  );
  await storeWithout(saved.id, saved);
}

export async function removePassenger(id: string): Promise<void> {
  const reply = await api.DELETE('/v1/saved-passengers/{id}', { params: { path: { id } } });
  if (reply.response.status !== 404) await unwrap(reply);
  await storeWithout(id);
}
