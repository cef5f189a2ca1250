import type { BrightScreen } from './bright-screen';

let lock: Promise<WakeLockSentinel | undefined> | undefined;

/** A page cannot set the brightness. It can keep the screen awake over HTTPS, unless the battery is low. */
export const brightScreen: BrightScreen = {
  hold() {
    if ('wakeLock' in navigator) lock ??= navigator.wakeLock.request('screen').catch(() => undefined);
  },
  release() {
    void lock?.then((held) => held?.release());
    lock = undefined;
  },
};
