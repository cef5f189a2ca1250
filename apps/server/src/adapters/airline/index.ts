import { AirlineUnavailable, createAirlineClient } from '@airline/airline-contract/client';
import { AirlineRefusal } from '@airline/airline-contract/errors';
import type { AirlineApi, OperationName } from '@airline/airline-contract/operations';
import { StartupError } from '@airline/config/startup-error';
import { BrokenCircuitError, circuitBreaker, CircuitState, ConsecutiveBreaker, handleType } from 'cockatiel';
import { Histogram, type Registry } from 'prom-client';
import { inTransaction } from '../../infra/database/database.ts';
import type { Settings } from '../../infra/settings.ts';

export { trackCapabilities } from './capabilities.ts';

/** Banks and ticketing take longer than a look-up does. */
const SLOW_OPERATIONS = new Set<OperationName>(['confirmPayment', 'bookHold', 'cancelBooking']);
const SLOW_FACTOR = 3;
const FAILURES_BEFORE_PAUSE = 8;
const PAUSE_MS = 1000;

/** After this long, a call to the airline has been answered or given up. */
export function longestAirlineCallMs(settings: Settings): number {
  return settings.AIRLINE_TIMEOUT_MS * SLOW_FACTOR;
}

/** The airline's systems, or the sandbox: nothing here knows which. While they are down, calls fail at once. */
export function connectAirline(settings: Settings, metrics: Registry): AirlineApi {
  const key = settings.AIRLINE_KEY ?? settings.SANDBOX_KEY;
  if (!settings.AIRLINE_URL || !key)
    throw new StartupError('Bad setting AIRLINE_KEY: it is needed with AIRLINE_URL.');
  const latency = new Histogram({
    name: 'airline_request_seconds',
    help: "How long the airline's systems take to answer.",
    labelNames: ['operation', 'outcome'],
    registers: [metrics],
  });
  const breaker = circuitBreaker(handleType(AirlineUnavailable), {
    breaker: new ConsecutiveBreaker(FAILURES_BEFORE_PAUSE),
    halfOpenAfter: PAUSE_MS,
  });

  /** A refusal shows that the airline is up, so the breaker must see it as a success. */
  async function measured<Result>(
    operation: OperationName,
    call: () => Promise<Result>,
  ): Promise<Result | AirlineRefusal> {
    const stop = latency.startTimer({ operation });
    try {
      const result = await call();
      stop({ outcome: 'answered' });
      return result;
    } catch (error) {
      stop({ outcome: error instanceof AirlineRefusal ? 'refused' : 'failed' });
      if (error instanceof AirlineRefusal) return error;
      throw error;
    }
  }

  return createAirlineClient({
    url: settings.AIRLINE_URL,
    key,
    timeoutMs: (operation) =>
      settings.AIRLINE_TIMEOUT_MS * (SLOW_OPERATIONS.has(operation) ? SLOW_FACTOR : 1),
    async around(operation, call) {
      if (inTransaction()) throw new Error(`${operation} was called inside a transaction.`);
      const paused = (): AirlineUnavailable =>
        new AirlineUnavailable(`${operation} was not sent: the airline is down.`);
      // Calls would otherwise queue behind the breaker's trial call, which hangs for as long as the airline does.
      if (breaker.state === CircuitState.HalfOpen) throw paused();
      const result = await breaker
        .execute(() => measured(operation, call))
        .catch((error: unknown) => Promise.reject(error instanceof BrokenCircuitError ? paused() : error));
      if (result instanceof AirlineRefusal) throw result;
      return result;
    },
  });
}
