import { randomUUID } from 'node:crypto';
import { signEvent, type AirlineEvent } from '@airline/airline-contract/events';
import { flightIdOf } from '@airline/domain/flight';
import { SECOND, type Instant } from '@airline/domain/time';
import { Agent, request } from 'undici';
import type { Database } from '../storage/database.ts';

export interface EventTarget {
  url: string;
  secret: string;
}

export interface Outbox {
  /** Joins the open transaction, so an event is sent exactly when its change is kept. */
  add(event: AirlineEvent): void;
  /** While off, changes are not announced at all, and the server has to poll for them. */
  setEnabled(enabled: boolean): void;
  status(): { enabled: boolean; undelivered: number };
  /** Starts on whatever is due. */
  deliver(): void;
  close(): Promise<void>;
}

interface Waiting {
  id: string;
  subject: string;
  body: string;
  failures: number;
}

const MAX_IN_FLIGHT = 16;
const FIRST_RETRY = 200;
const SLOWEST_RETRY = 5 * SECOND;
const TIMEOUT = 30 * SECOND;

/** Retries go by the machine's own time, since the airline's clock may stand still. */
export function createOutbox(db: Database, now: () => Instant, target: EventTarget | null): Outbox {
  const dispatcher = new Agent({ headersTimeout: TIMEOUT, bodyTimeout: TIMEOUT });
  /** One at a time for each flight or booking, which keeps its news in order. */
  const inFlight = new Set<string>();
  let enabled = target !== null;
  let closed = false;

  async function accepted({ url, secret }: EventTarget, { id, body }: Waiting): Promise<boolean> {
    const headers = { 'content-type': 'application/json', ...signEvent(secret, id, body, now()) };
    try {
      const response = await request(url, { dispatcher, method: 'POST', headers, body });
      await response.body.dump();
      return response.statusCode < 300;
    } catch {
      return false;
    }
  }

  async function send(to: EventTarget, event: Waiting): Promise<void> {
    inFlight.add(event.subject);
    const delivered = await accepted(to, event);
    inFlight.delete(event.subject);
    if (closed) return;
    if (delivered) {
      db.run('DELETE FROM outbox WHERE id = ?', event.id);
      deliver();
    } else {
      const retryAt = Date.now() + Math.min(FIRST_RETRY * 2 ** event.failures, SLOWEST_RETRY);
      db.run('UPDATE outbox SET failures = failures + 1, retry_at = ? WHERE id = ?', retryAt, event.id);
    }
  }

  function deliver(): void {
    if (!target || !enabled || closed) return;
    const sql = 'SELECT * FROM outbox WHERE retry_at <= ? ORDER BY retry_at, rowid LIMIT ?';
    for (const event of db.all<Waiting>(sql, Date.now(), 2 * MAX_IN_FLIGHT)) {
      if (inFlight.size < MAX_IN_FLIGHT && !inFlight.has(event.subject)) void send(target, event);
    }
  }

  return {
    add(event) {
      if (!enabled) return;
      const subject = event.type === 'flight.changed' ? flightIdOf(event.flight) : event.bookingId;
      const sql = 'INSERT INTO outbox (id, subject, body) VALUES (?, ?, ?)';
      db.run(sql, `evt_${randomUUID()}`, subject, JSON.stringify(event));
      queueMicrotask(deliver);
    },
    setEnabled(wanted) {
      enabled = wanted && target !== null;
    },
    status: () => ({
      enabled,
      undelivered: db.get<{ count: number }>('SELECT count(*) AS count FROM outbox')?.count ?? 0,
    }),
    deliver,
    close() {
      closed = true;
      return dispatcher.destroy();
    },
  };
}
