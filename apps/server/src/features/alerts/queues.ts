import type { PushPlatform } from '@airline/domain/alert';
import type { Queue } from '../../infra/jobs.ts';

export interface PushJob {
  alertId: number;
  deviceIds: string[];
  /** How many times these devices have been tried before. */
  attempt: number;
}

export const DEVICES_PER_JOB = 500;

const queue = (platform: PushPlatform): Queue<PushJob> => ({
  name: `push-${platform}`,
  batchSize: 2,
  workers: 2,
});

/** One for each service, so that one which fails or hangs holds up no other. */
export const PUSH_QUEUES: Record<PushPlatform, Queue<PushJob>> = {
  ios: queue('ios'),
  android: queue('android'),
  web: queue('web'),
};
