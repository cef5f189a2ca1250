import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { EarlyPage, EarlyPaint } from './early-paint';

// The script in public/index.html reads this key, and puts what it finds into an element with this id.
const KEY = 'early-paint:';
const OVERLAY_ID = 'early-paint';
/** Copies are drawn one at a time with a pause between, so that a large party's passes delay no tap. */
const PAUSE_MS = 20;

/** The bundle's address holds its hash, so a new release draws every copy again. */
const release = [...document.scripts].flatMap(({ src, defer }) => (defer ? src : [])).join();
const stage = document.createElement('div');
/** What did not fit, or was refused, is not tried again until it changes. */
const attempted = new Map<string, string>();

function stampOf({ version }: EarlyPage): string {
  return `<!--${encodeURIComponent(release + version)}-->`;
}

/** Storage can be full or forbidden. The pass then waits for the app, as any other screen does. */
function withStorage<Result>(act: (storage: Storage) => Result): Result | undefined {
  try {
    return act(localStorage);
  } catch {
    return undefined;
  }
}

function dropOutdated(pages: EarlyPage[]): void {
  const stamps = new Map(pages.map((page) => [KEY + page.path, stampOf(page)]));
  for (const [key, stamp] of attempted) if (stamps.get(key) !== stamp) attempted.delete(key);
  withStorage((storage) => {
    for (const key of Object.keys(storage).filter((each) => each.startsWith(KEY))) {
      const stamp = stamps.get(key);
      if (stamp && storage.getItem(key)?.startsWith(stamp)) attempted.set(key, stamp);
      else storage.removeItem(key);
    }
  });
}

/** React Native for Web makes its rules at run time, so a copy carries those of the classes that it uses. */
function markupOfStage(): string {
  const copy = stage.cloneNode(true) as HTMLElement;
  for (const button of copy.querySelectorAll('button')) button.inert = true;
  const classes = new Set([...copy.querySelectorAll('[class]')].flatMap(({ classList }) => [...classList]));
  const rules = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules].map(({ cssText }) => cssText))
    .filter((rule) => classes.has(/^\.([\w-]+)/.exec(rule)?.[1] ?? ''));
  return `<style>${rules.join('')}</style>${copy.innerHTML}`;
}

/** The copy is the real screen, drawn by React into an element that is not in the page. */
function Keeper({ pages }: { pages: EarlyPage[] }): ReactNode {
  const [onStage, setOnStage] = useState<EarlyPage>();

  useLayoutEffect(() => dropOutdated(pages), [pages]);

  useEffect(() => {
    if (onStage && pages.includes(onStage) && !attempted.has(KEY + onStage.path)) {
      attempted.set(KEY + onStage.path, stampOf(onStage));
      withStorage((storage) => storage.setItem(KEY + onStage.path, stampOf(onStage) + markupOfStage()));
    }
    const next = pages.find(({ path }) => !attempted.has(KEY + path));
    const timer = setTimeout(() => setOnStage(next), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [pages, onStage]);

  return onStage ? createPortal(onStage.draw(), stage) : null;
}

export const earlyPaint: EarlyPaint = {
  Keeper,
  dismiss: () => document.getElementById(OVERLAY_ID)?.remove(),
};
