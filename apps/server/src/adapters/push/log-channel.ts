import type { BaseLogger } from 'pino';
import { SENT, type AlertChannel } from './alert-channel.ts';

/** Takes the place of a service that has no settings. The words are left out, since they can name a passenger. */
export function createLogChannel(log: Pick<BaseLogger, 'info'>): AlertChannel {
  return {
    concurrency: 1,
    parseToken: (given) => (/^[!-~]+$/.test(given) ? given : null),
    async send(_token, _title, _body, { type, flightId, notificationId }, { urgency }) {
      log.info({ type, flightId, notificationId, urgency }, 'push alert');
      return SENT;
    },
    close() {},
  };
}
