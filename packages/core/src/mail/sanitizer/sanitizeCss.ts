/** Anything that can fetch or run. A backslash can spell any of these as an escape sequence. */
const UNSAFE_CSS =
  /url\s*\(|image(-set)?\s*\(|src\s*\(|expression|@import|@namespace|behavior|binding|[\\<]/i;
/** The app darkens a message itself, which would undo the message's own dark colours. */
const COLOR_SCHEME_CSS = /color-scheme/i;
const WIDTH_DECLARATION = /^\s*(min-width|width)\s*:\s*(\d+(?:\.\d+)?)(px|pt)\b/i;

/** The narrowest phone's content width. A fixed width above it would overflow. */
export const MAX_FIXED_WIDTH_PX = 280;

export function getFlexibleWidthCss(width: string): string {
  return `width:100%;max-width:${width}`;
}

function fitWidth(declaration: string): string {
  const [, property, size, unit] = WIDTH_DECLARATION.exec(declaration) ?? [];
  if (property === undefined || Number(size) <= MAX_FIXED_WIDTH_PX) return declaration;
  return property.toLowerCase() === 'width' ? getFlexibleWidthCss(`${size}${unit}`) : '';
}

function isForbidden(css: string): boolean {
  return UNSAFE_CSS.test(css) || COLOR_SCHEME_CSS.test(css);
}

function removeComments(css: string): string {
  return css.replace(/\/\*[^]*?(\*\/|$)|<!--|-->/g, ' ');
}

/**
 * Removes what would break the CSS that follows it: the `;` and the quotes inside a URL, and the `;` after a
 * statement, which a browser reads as the start of the next selector.
 */
function removeUrlsAndStatements(css: string): string {
  return css.replace(/url\([^)]*\)?/gi, 'url()').replace(/@(?:import|namespace)[^;{}]*;?/gi, ' ');
}

/** Turns the `media` attribute of a `style` element into a rule. */
export function limitToMedia(css: string, mediaQuery: string): string {
  return /^(all|screen|)$/i.test(mediaQuery.trim()) ? css : `@media ${mediaQuery}{${css}}`;
}

/**
 * Sanitizes a style sheet or a style attribute. The delimiters stay, so removing a declaration never
 * joins its neighbours into a new token.
 */
export function sanitizeCss(css: string, { isWidthFitted }: { isWidthFitted: boolean }): string {
  const uncommentedCss = removeComments(css);
  // Most style attributes need no change, and one test of the whole text is faster than one per declaration.
  const hasWidthToFit = isWidthFitted && /width/i.test(uncommentedCss);
  if (!hasWidthToFit && !isForbidden(uncommentedCss)) return uncommentedCss;
  return removeUrlsAndStatements(uncommentedCss).replace(/[^;{}]+/g, (declaration) => {
    if (isForbidden(declaration)) return '';
    return isWidthFitted ? fitWidth(declaration) : declaration;
  });
}
