import type { ReactNode } from 'react';

export interface EarlyPage {
  path: string;
  /** Differs whenever what `draw` gives would. */
  version: string;
  draw: () => ReactNode;
}

/** A browser shows a kept copy of a screen until the app's code has run. A phone's app starts fast enough without. */
export interface EarlyPaint {
  /** Keeps a current copy of each of these pages, and of no other. */
  Keeper: (props: { pages: EarlyPage[] }) => ReactNode;
  /** Takes the copy off the screen. Call it in the commit that draws the real one. */
  dismiss: () => void;
}

export const earlyPaint: EarlyPaint = { Keeper: () => null, dismiss: () => undefined };
