import type { Page } from '@playwright/test';

import { findContrastProblems, findGeometryProblems } from './layoutAudit';
import type { PreviewApp } from './previewApp';

const VIEWPORT_HEIGHT = 844;
const MAX_SCROLL_COUNT = 3;

/** Starts as the screen opens, and ends with the tightest, which is also audited scrolled. */
const GEOMETRIES = [
  { width: 390, fontScale: 1 },
  { width: 320, fontScale: 1 },
  { width: 390, fontScale: 2 },
  { width: 320, fontScale: 2 },
];

/** Resolves once no control or text has moved or changed its colour for a few frames. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 4;
    const MAX_FRAME_COUNT = 120;
    let previousLayout = '';
    let stableFrameCount = 0;
    for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('[dir=auto], [role=button]')]
        .map((element) => {
          const { x, y, height } = element.getBoundingClientRect();
          return [x, y, height, getComputedStyle(element).color];
        })
        .join();
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

/** Scrolls the content at the centre of the viewport by its height. Resolves to false at its end. */
function scrollToNextPage(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    let container = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
    while (container && getComputedStyle(container).overflowY !== 'auto') container = container.parentElement;
    if (!container) return false;
    const previousOffset = container.scrollTop;
    container.scrollTop += container.clientHeight;
    return container.scrollTop > previousOffset;
  });
}

/** Colours do not depend on the geometry, nor the geometry on the theme, so each is varied alone. */
export async function auditScreen({ page, setFontScale }: PreviewApp): Promise<string[]> {
  const problems = new Set<string>();

  async function collectProblems(variant: string, findProblems: typeof findGeometryProblems): Promise<void> {
    await waitUntilSettled(page);
    for (const problem of await findProblems(page)) problems.add(`${variant}: ${problem}`);
  }

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await collectProblems(colorScheme, findContrastProblems);
  }
  for (const { width, fontScale } of GEOMETRIES) {
    await Promise.all([page.setViewportSize({ width, height: VIEWPORT_HEIGHT }), setFontScale(fontScale)]);
    await collectProblems(`width ${width}, fontScale ${fontScale}`, findGeometryProblems);
  }
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT && (await scrollToNextPage(page)); scrollCount++) {
    await collectProblems('scrolled', findGeometryProblems);
  }
  return [...problems];
}
