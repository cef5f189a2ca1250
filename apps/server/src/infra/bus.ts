import { EventEmitter } from 'node:events';
import type { Database } from './database/database.ts';
import type { Driver } from './database/driver.ts';

/** Tells every server that something changed. A message is a topic's name alone; what changed is read afresh. */
export interface Bus {
  /** Inside a transaction, the topics go out when it commits. */
  publish(topics: string[]): Promise<void>;
  /** The listener is also called after a break in which messages may have been missed. Returns the way to stop. */
  subscribe(topic: string, listener: () => void): () => void;
  start(): Promise<void>;
}

const CHANNEL = 'changes';
/** A NOTIFY payload holds 8,000 bytes, and a topic is under 100. */
const TOPICS_PER_MESSAGE = 75;

export function createBus(driver: Driver, database: Database): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  const deliver = (topics: (string | symbol)[]): void => topics.forEach((topic) => emitter.emit(topic));
  return {
    async publish(topics) {
      if (topics.length === 0) return;
      const messages = Array.from({ length: Math.ceil(topics.length / TOPICS_PER_MESSAGE) }, (_, index) =>
        topics.slice(index * TOPICS_PER_MESSAGE, (index + 1) * TOPICS_PER_MESSAGE).join('\n'),
      );
      await database.query({
        text: 'select pg_notify($1, message) from unnest($2::text[]) as message',
        values: [CHANNEL, messages],
      });
    },
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    start: () =>
      driver.listen(
        CHANNEL,
        (message) => deliver(message.split('\n')),
        () => deliver(emitter.eventNames()),
      ),
  };
}
