import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/** For a scanner to read the screen. Neither call rejects: a pass on a dim screen still boards. */
export interface BrightScreen {
  hold: () => void;
  /** Puts back what `hold` found. */
  release: () => void;
}

const TAG = 'boarding-pass';
let before: number | null = null;
let queue: Promise<unknown> = Promise.resolve();

/** In turn, or a quick close and reopen would take full brightness to be the traveller's own setting. */
function inTurn(...steps: (() => Promise<unknown>)[]): void {
  queue = queue.then(() => Promise.allSettled(steps.map((step) => step())));
}

async function brighten(): Promise<void> {
  before ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restore(): Promise<void> {
  if (before === null) return;
  // Android's brightness is the window's own until it is handed back, and automatic brightness needs that.
  await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(before));
  before = null;
}

export const brightScreen: BrightScreen = {
  hold: () => inTurn(brighten, () => activateKeepAwakeAsync(TAG)),
  release: () => inTurn(restore, () => deactivateKeepAwake(TAG)),
};
