import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const SIZES = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  desktop: { width: 1280, height: 800 },
};

async function expectAccessible(page: Page, name: string) {
  // The app has no frames, and this mode does not open a page of its own for each run.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA);
  const { violations } = await axe.analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
  );
  expect(found, `WCAG 2.2 AA on ${name}`).toEqual([]);
}

/** Text that runs past the window's sides, other than in something that scrolls sideways. */
function textCutOff(): string[] {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const { left, right, width } = text.getBoundingClientRect();
      const shown =
        width > 0 &&
        text.checkVisibility({ visibilityProperty: true }) &&
        !text.closest('[aria-hidden=true], [inert]');
      return shown && (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    })
    .map((text) => text.textContent ?? '');
}

async function capture(page: Page, name: string, size: keyof typeof SIZES, colorScheme: 'light' | 'dark') {
  await page.setViewportSize(SIZES[size]);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((drawn) => setTimeout(() => requestAnimationFrame(drawn), 100)));
  await page.screenshot({ path: `screenshots/${name}.${size}.${colorScheme}.png` });
  expect(await page.evaluate(textCutOff), `Text cut off on ${name} at ${size}`).toEqual([]);
}

/**
 * Call at each state of each screen. It fails on any WCAG 2.2 AA violation.
 * SCREENSHOTS=1 also saves it in every size and scheme, and SCREENSHOTS=phone in one.
 */
export async function inspect(page: Page, name: string) {
  const wanted = process.env.SCREENSHOTS;
  const viewport = page.viewportSize();
  if (wanted === 'phone') await capture(page, name, 390, 'light');
  else if (wanted) {
    const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
    for (const scheme of ['light', 'dark'] as const) {
      for (const size of ['desktop', 320, 390] as const) await capture(page, name, size, scheme);
    }
    await expectAccessible(page, `${name} in the dark`);
    await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  }
  if (wanted && viewport) await page.setViewportSize(viewport);
  await expectAccessible(page, name);
}
