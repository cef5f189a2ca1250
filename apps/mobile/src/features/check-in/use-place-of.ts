import { seatOf, type Itinerary, type Passenger, type Segment } from '@airline/domain/trip';
import { useStrings } from './strings';

/** Where a passenger sits on these flights: "Seat 12A, 4C", or on whose lap. */
export function usePlaceOf(trip: Itinerary, segments: Segment[]): (passenger: Passenger) => string {
  const t = useStrings();
  return ({ id }) => {
    const lapOf = segments[0]?.travellers.find(({ passengerId }) => passengerId === id)?.lapOf;
    const holder = trip.passengers.find((adult) => adult.id === lapOf);
    if (holder) return t('onLap', { name: holder.firstName });
    const seats = segments.flatMap((segment) => seatOf(trip, id, segment.id) ?? []);
    return seats.length > 0 ? t('seat', { seats: seats.join(', ') }) : t('seatAtCheckIn');
  };
}
