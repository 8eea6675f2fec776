import type { Page } from '@playwright/test';

// Each function that is given to `evaluateAll` runs in the page, so it uses nothing outside itself.

const CONTROL_SELECTOR = [
  ...['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem'].map((role) => `[role=${role}]`),
  'input',
  'textarea',
  '[contenteditable=true]',
].join();

function inspectControls(controls: HTMLElement[]): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;

  // The rich-text editor passes its label to the native view only, so here its placeholder names it.
  function getName(control: HTMLElement): string {
    const text = control.isContentEditable ? control.parentElement?.dataset.placeholder : control.innerText;
    return (control.closest('[aria-label]')?.ariaLabel ?? text ?? '').trim().slice(0, 60);
  }

  function findScrollContainer(element: Element, axis: 'overflowX' | 'overflowY'): Element | null {
    const parent = element.parentElement;
    if (!parent || ['auto', 'scroll'].includes(getComputedStyle(parent)[axis])) return parent;
    return findScrollContainer(parent, axis);
  }

  function isOnTop(control: HTMLElement): boolean {
    const { x, y, width, height } = control.getBoundingClientRect();
    return [0.1, 0.5, 0.9].some((ratio) =>
      control.contains(document.elementFromPoint(x + width * ratio, y + height * ratio)),
    );
  }

  // A text field's own box is smaller than the filled area that focuses it, and a link flows with its text.
  function isTooSmall(control: HTMLElement): boolean {
    if (control.matches('input, textarea, [contenteditable]')) return false;
    if (getComputedStyle(control).display === 'inline') return false;
    return Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE - TOLERANCE;
  }

  // A row with several texts may end its previews in an ellipsis. A control's only text may not.
  function isClipped(control: HTMLElement): boolean {
    const { left, right } = control.getBoundingClientRect();
    const isOutside = left < -TOLERANCE || right > window.innerWidth + TOLERANCE;
    if (isOutside && !findScrollContainer(control, 'overflowX')) return true;
    const texts = [...control.querySelectorAll('[dir=auto]')];
    const label = texts.length === 1 ? texts[0] : undefined;
    if (label === undefined) return false;
    const hiddenLineCount =
      (label.scrollHeight - label.clientHeight) / parseFloat(getComputedStyle(label).fontSize);
    return label.scrollWidth > label.clientWidth + TOLERANCE || hiddenLineCount >= 1;
  }

  // Content may scroll under a floating button or a bar, so only controls that scroll together count.
  function isOverlapping(first: HTMLElement, second: HTMLElement): boolean {
    if (first.contains(second) || second.contains(first)) return false;
    if (first.closest('[role=dialog]') !== second.closest('[role=dialog]')) return false;
    for (const axis of ['overflowX', 'overflowY'] as const) {
      if (findScrollContainer(first, axis) !== findScrollContainer(second, axis)) return false;
    }
    const [a, b] = [first.getBoundingClientRect(), second.getBoundingClientRect()];
    const overlapWidth = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const overlapHeight = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return Math.min(overlapWidth, overlapHeight) > TOLERANCE;
  }

  const exposedControls = controls.filter((control) => !control.closest('[aria-hidden=true]'));
  const topControls = exposedControls.filter(isOnTop);
  return [
    ...exposedControls
      .filter((control) => !getName(control))
      .map((control) => `no label: <${control.localName} role=${control.role}>`),
    ...exposedControls
      .filter(isTooSmall)
      .map((control) => `target under ${MIN_TARGET_SIZE}: ${getName(control)}`),
    ...topControls.filter(isClipped).map((control) => `clipped: ${getName(control)}`),
    ...topControls.flatMap((first, index) =>
      topControls
        .slice(index + 1)
        .filter((second) => isOverlapping(first, second))
        .map((second) => `overlap: ${getName(first)} / ${getName(second)}`),
    ),
  ];
}

/** A word that is wider than a card's content has to be split. Any other should move to the next line. */
function inspectLineBreaks(texts: HTMLElement[]): string[] {
  const CARD_INSET = 68;
  const WORD_PATTERN = /\p{L}{2,}/gu;

  function findSplitWords(node: Node): string[] {
    return [...(node.textContent ?? '').matchAll(WORD_PATTERN)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()];
      const lineCount = new Set(parts.map(({ top }) => top)).size;
      const wordWidth = parts.reduce((sum, { width }) => sum + width, 0);
      return lineCount > 1 && wordWidth <= window.innerWidth - CARD_INSET ? [`split word: ${word}`] : [];
    });
  }

  // Keys, codes and links are selectable, and have no words.
  return texts
    .filter((text) => !text.closest('[aria-hidden=true]') && getComputedStyle(text).userSelect !== 'text')
    .flatMap((text) => [...text.childNodes].filter((node) => node instanceof Text))
    .flatMap(findSplitWords);
}

function inspectTexts(texts: HTMLElement[]): string[] {
  const MIN_CONTRAST_RATIO = 4.5;

  function blendColor(cssColor: string, backdrop: number[]): number[] {
    const channels = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
    const alpha = channels[3] ?? 1;
    return backdrop.map((channel, index) => (channels[index] ?? 0) * alpha + channel * (1 - alpha));
  }

  function getLuminance(color: number[]): number {
    const [red = 0, green = 0, blue = 0] = color.map((channel) =>
      channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function getLayersAt(text: HTMLElement): Element[] {
    const { x, y, width, height } = text.getBoundingClientRect();
    return document.elementsFromPoint(x + width / 2, y + height / 2);
  }

  const topTexts = texts.filter(
    (text) =>
      text.innerText.trim() &&
      !text.closest('[aria-disabled=true]') &&
      text.contains(getLayersAt(text)[0] ?? null),
  );
  // Hit testing skips a layer that ignores touches, such as a sheet's background. The id gives
  // the selector more specificity than the layer's own class.
  const hitTestStyle = document.head.appendChild(document.createElement('style'));
  hitTestStyle.textContent = ':not(#none) { pointer-events: auto !important }';
  const layersByText = new Map(topTexts.map((text) => [text, getLayersAt(text)]));
  hitTestStyle.remove();

  return [...layersByText].flatMap(([text, layers]) => {
    const background = layers
      .slice(layers.findIndex((layer) => text.contains(layer)))
      .reduceRight(
        (backdrop, layer) => blendColor(getComputedStyle(layer).backgroundColor, backdrop),
        [255, 255, 255],
      );
    const luminances = [background, blendColor(getComputedStyle(text).color, background)].map(getLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < MIN_CONTRAST_RATIO ? [`contrast ${ratio.toFixed(2)}: ${text.innerText.slice(0, 60)}`] : [];
  });
}

/** Clipping and overlap are checked in the viewport; labels, target sizes and line breaks everywhere. */
export async function findGeometryProblems(page: Page): Promise<string[]> {
  const problems = await Promise.all([
    page.locator(CONTROL_SELECTOR).filter({ visible: true }).evaluateAll(inspectControls),
    page.locator('[dir=auto], [dir=auto] span').evaluateAll(inspectLineBreaks),
  ]);
  return problems.flat();
}

/** Checks the texts in the viewport. */
export function findContrastProblems(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]').filter({ visible: true }).evaluateAll(inspectTexts);
}
