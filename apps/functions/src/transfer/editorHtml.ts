// The phone's editor parses only its own subset of HTML: flat paragraphs, headings, lists and quotes.

const INLINE_TAGS = new Map([
  ['b', 'b'],
  ['strong', 'b'],
  ['i', 'i'],
  ['em', 'i'],
  ['u', 'u'],
  ['s', 's'],
  ['strike', 's'],
  ['del', 's'],
  ['code', 'code'],
  ['a', 'a'],
]);
const CONTAINER_TAG = /^(ul|ol|blockquote)$/;
const HEADING_TAG = /^h[1-6]$/;
const BLOCK_TAG = /^(p|div|li|tr|hr|pre|dt|dd|table|center|section|article|ul|ol|blockquote|h[1-6])$/;
const TOKEN = /<style>[^<]*<\/style>|<(\/?)(\w+)( href="[^"]*")?[^>]*>|([^<]+)/g;

interface OpenElement {
  name: string;
  /** The attribute with its leading space, or empty. */
  href: string;
}

interface Line {
  /** The innermost list or quote, since the editor cannot nest them. */
  container: OpenElement | undefined;
  headingName: string | undefined;
  html: string;
}

function createLine(openElements: OpenElement[]): Line {
  return {
    container: openElements.findLast(({ name }) => CONTAINER_TAG.test(name)),
    headingName: openElements.findLast(({ name }) => HEADING_TAG.test(name))?.name,
    html: '',
  };
}

function formatText(text: string, openElements: OpenElement[]): string {
  const hrefsByTag = new Map<string, string>();
  for (const { name, href } of openElements) {
    const tag = INLINE_TAGS.get(name);
    if (tag !== undefined && (tag !== 'a' || href !== '')) hrefsByTag.set(tag, href);
  }
  return [...hrefsByTag].reduceRight((html, [tag, href]) => `<${tag}${href}>${html}</${tag}>`, text);
}

function splitIntoLines(html: string): Line[] {
  const lines: Line[] = [];
  const openElements: OpenElement[] = [];
  let line: Line | null = null;

  function startLine(): Line {
    const started = createLine(openElements);
    lines.push(started);
    return started;
  }

  const htmlWithBreaks = html.replace(/<pre\b[^]*?<\/pre>/g, (pre) => pre.replace(/\r?\n/g, '<br />'));
  for (const [tag, slash, name = '', href = '', text] of htmlWithBreaks.matchAll(TOKEN)) {
    if (text !== undefined) {
      if (line === null && text.trim() === '') continue;
      line ??= startLine();
      line.html += formatText(text.replace(/\r?\n/g, ' '), openElements);
    } else if (name === 'br') {
      if (line === null) startLine();
      line = null;
    } else if (name !== '') {
      if (BLOCK_TAG.test(name)) line = null;
      if (line !== null && slash && /^t[dh]$/.test(name)) line.html += ' ';
      if (slash) openElements.pop();
      else if (!tag.endsWith('/>')) openElements.push({ name, href });
    }
  }
  return lines;
}

/** Converts the output of `sanitizeMailHtml`. Keeps text, links and emphasis; drops images, tables and styles. */
export function convertToEditorHtml(sanitizedHtml: string): string {
  return splitIntoLines(sanitizedHtml)
    .map(({ container, headingName, html }, index, lines) => {
      if (container === undefined) return `<${headingName ?? 'p'}>${html}</${headingName ?? 'p'}>`;
      const opening = lines[index - 1]?.container === container ? '' : `<${container.name}>`;
      const closing = lines[index + 1]?.container === container ? '' : `</${container.name}>`;
      return opening + (container.name === 'blockquote' ? `<p>${html}</p>` : `<li>${html}</li>`) + closing;
    })
    .join('');
}
