import type { Trip } from '@airline/domain/trip';
import { httpClient } from './http.ts';
import { sellBooking, signUp, type Traveller, type TripPlan } from './travellers.ts';

/** The calls that tests make to a product that runs in another process. */
export function productAt(url: string, sandbox: { url: string; key: string }) {
  const sell = (plan?: TripPlan) => sellBooking(sandbox, plan);
  return {
    url,
    guest: httpClient(url),
    sandbox: { ...sandbox, ...httpClient(sandbox.url, sandbox.key) },
    signUp: (details?: Parameters<typeof signUp>[1]) => signUp(url, details),
    sell,
    async addTrip(traveller: Traveller, plan?: TripPlan): Promise<Trip & { bookingId: string }> {
      const { bookingId, ...proof } = await sell(plan);
      return { ...(await traveller.ok('POST', '/v1/trips', proof)), bookingId };
    },
  };
}
