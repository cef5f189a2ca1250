import type { FlightRecord } from '@airline/airline-contract/flights';
import type { Flight } from '@airline/domain/flight';
import type { Itinerary } from '@airline/domain/trip';

/** Lets a feature react to another that it may not be known to. Listeners run in turn, and a throw undoes the change. */
class Hook<Event, Answer = unknown> {
  private readonly listeners: ((event: Event) => Answer | Promise<Answer>)[] = [];

  on(listener: (event: Event) => Answer | Promise<Answer>): void {
    this.listeners.push(listener);
  }

  async emit(event: Event): Promise<Answer[]> {
    const answers: Answer[] = [];
    for (const listener of this.listeners) answers.push(await listener(event));
    return answers;
  }
}

export interface FlightChange {
  /** Null when the server first hears of the flight. */
  before: Flight | null;
  after: Flight;
}

export interface BookingChange {
  bookingId: string;
  /** Null when the server first hears of the booking. Both are the verified view. */
  before: Itinerary | null;
  after: Itinerary;
  /** News of one of its flights, a change that the airline made unasked, or one that a traveller asked for. */
  cause: 'flight' | 'airline' | 'traveller';
}

export class Hooks {
  /** Once the database is migrated and before jobs or requests run. Throw a `StartupError` to refuse to start. */
  readonly starting = new Hook<undefined>();
  /** Before flights are stored: lays a public status feed over the airline's records. */
  readonly amendingFlights = new Hook<FlightRecord[], FlightRecord[]>();
  /** Inside the transaction that stores the news. */
  readonly flightChanged = new Hook<FlightChange>();
  /** Inside the transaction that stores the change. News of a flight brings all of its bookings at once. */
  readonly bookingsChanged = new Hook<BookingChange[]>();
  /** Inside the transaction that adds, alters or removes an account's trip. */
  readonly tripChanged = new Hook<{
    userId: string;
    tripId: string;
    bookingId: string;
    change: 'added' | 'altered' | 'removed';
  }>();
  /** Each feature answers with its part of an account's data download, under keys of its own. */
  readonly exportingAccount = new Hook<
    { id: string; email: string; emailVerified: boolean },
    Record<string, unknown>
  >();
  /** Inside the transaction that deletes an account, for rows that no foreign key takes along. */
  readonly deletingAccount = new Hook<{ id: string }>();
  /** Once requests and jobs have drained: close connections and threads. */
  readonly stopped = new Hook<undefined>();
}
