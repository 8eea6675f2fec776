import { buildTextArbitrary, PROPERTY_OPTIONS } from '@waxwing/dev/testing/arbitraries';
import fc from 'fast-check';
import { parseFragment, type DefaultTreeAdapterTypes } from 'parse5';
import { describe, expect, it } from 'vitest';
import { sanitizeMailHtml } from './sanitizeMailHtml';

const TAG_NAMES =
  'a img p td table style script svg math iframe noscript textarea title form link meta base body'.split(' ');
const htmlArbitrary = buildTextArbitrary([
  ...TAG_NAMES.flatMap((name) => [`<${name} `, `<${name}>`, `</${name}>`]),
  ...['href=', 'src=', 'srcset=', 'style=', 'style="', 'background=', 'onerror=', 'width=600'].map(
    (text) => ` ${text}`,
  ),
  ...[
    '>',
    '>',
    '>',
    '/>',
    '<',
    '"',
    "'",
    ' ',
    '\n',
    '\0',
    '<!--',
    '-->',
    '<![CDATA[',
    ']]>',
    '&lt;',
    '&quot;',
    '&#x3c;',
  ],
  ...[
    'javascript:run()',
    'java\tscript:',
    '&#106;avascript:',
    'data:text/html,',
    'https://a.example/',
    '//a.example',
    'cid:a',
  ],
  ...[
    'url(',
    'ur',
    'l(',
    '\\75rl(',
    '&#117;rl(',
    'image-set(',
    '@import ',
    '@im',
    'port',
    '/*',
    '*/',
    ';',
    '{',
    '}',
    ')',
  ],
]);

function getMatches(html: string, pattern: RegExp): string[] {
  return [...html.matchAll(pattern)].map((match) => match[1] ?? match[2] ?? '');
}

function assertForAnyOutput(assertOutput: (sanitized: string) => void): void {
  fc.assert(
    fc.property(htmlArbitrary, (html) => {
      assertOutput(sanitizeMailHtml(html));
    }),
    PROPERTY_OPTIONS,
  );
}

describe('for any input, sanitizeMailHtml returns', () => {
  it('only canonical tags', () => {
    assertForAnyOutput((html) =>
      expect(html.replace(/<\/?[a-z0-9]+( [a-z]+(="[^"<>]*")?)*( \/)?>/g, '')).not.toContain('<'),
    );
  });

  it('no element that runs, submits or embeds', () => {
    assertForAnyOutput((html) =>
      expect(html).not.toMatch(/<(script|svg|math|iframe|noscript|textarea|form|link|meta|base)/i),
    );
  });

  it('no attribute that runs or fetches, besides src', () => {
    assertForAnyOutput((html) => {
      const tags = getMatches(html, /<([^>]*)>/g).map((tag) => tag.replace(/"[^"]*"/g, ''));
      expect(tags.join()).not.toMatch(/ (on|srcset|background)/);
    });
  });

  it('only URLs of the allowed schemes', () => {
    assertForAnyOutput((html) => {
      for (const url of getMatches(html, /<[^>]* (?:href|src)="([^"]*)"/g))
        expect(url).toMatch(/^(https?:\/\/|mailto:|tel:|cid:|data:image\/)/i);
    });
  });

  it('no CSS that fetches', () => {
    assertForAnyOutput((html) => {
      for (const css of getMatches(html, /<style>([^]*?)<\/style>|<[^>]* style="([^"]*)"/g))
        expect(css).not.toMatch(/url\(|image-set\(|@import|\\/i);
    });
  });
});

/** Whole tags in the contexts where HTML parsers disagree: foreign content, raw text, tables and forms. */
const nestingArbitrary = buildTextArbitrary(
  [
    ...`a b p div table tr td caption col select option form button template style script title textarea xmp
      noscript noembed noframes iframe plaintext svg desc foreignObject math mtext mglyph annotation-xml
      font image body html frameset`
      .split(/\s+/)
      .flatMap((name) => [`<${name}>`, `</${name}>`, `<${name}/>`]),
    '<font color=red>',
    '<annotation-xml encoding="text/html">',
    '<img src=x onerror=run()>',
    '<img src="https://a.example/a.png" srcset="https://a.example/b.png" alt="&quot; onerror=&quot;run()">',
    '<a href="https://a.example/&quot;&gt;" title="</style><img src=x onerror=run()>">',
    '<a href="java&#9;script:run()">',
    '<body onload=run() background="https://a.example/">',
    '<p style="background:&#117;rl(https://a.example/)">',
    '&lt;/style&gt;&lt;script&gt;',
    '@import "https://a.example/";',
    ...['<!--', '-->', '<![CDATA[', ']]>', '</sty', 'le>', '/*', '*/'],
  ],
  40,
);

// Written out here, so that a change to the sanitizer's lists fails the test.
const EXPECTED_ELEMENTS = 'a b br caption col colgroup div font i img p q s style table tbody td tr u'.split(
  ' ',
);
const EXPECTED_VALUES_BY_ATTRIBUTE: Record<string, RegExp> = {
  href: /^(https?:\/\/|mailto:|tel:)/i,
  src: /^(https?:\/\/|cid:|data:image\/(png|gif|jpeg|webp))/i,
  style: /^(?![^]*(url\(|image-set\(|@import|\\))/i,
  ...Object.fromEntries(['alt', 'class', 'color', 'title', 'width'].map((name) => [name, /^/])),
};

function findViolations(node: DefaultTreeAdapterTypes.ChildNode): string[] {
  if (!('tagName' in node)) return node.nodeName === '#text' ? [] : [node.nodeName];
  const css = node.childNodes.map((child) => ('value' in child ? child.value : '')).join('');
  const attributes = node.tagName === 'style' ? [...node.attrs, { name: 'style', value: css }] : node.attrs;
  return [
    ...(EXPECTED_ELEMENTS.includes(node.tagName) ? [] : [node.tagName]),
    ...attributes
      .filter(({ name, value }) => !EXPECTED_VALUES_BY_ATTRIBUTE[name]?.test(value))
      .map(({ name, value }) => `${name}=${value}`),
    ...node.childNodes.flatMap(findViolations),
  ];
}

it.each([
  ['broken syntax', htmlArbitrary],
  ['misnested elements', nestingArbitrary],
])('leaves a standard HTML parser only allowed elements, attributes and URLs in %s', (_name, arbitrary) => {
  fc.assert(
    fc.property(arbitrary, (html) => {
      const { childNodes } = parseFragment(sanitizeMailHtml(html), { scriptingEnabled: false });
      expect(childNodes.flatMap(findViolations)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

/** Mostly start tags, of the elements that a browser closes without an end tag. */
const omittedEndTagArbitrary = fc
  .array(
    fc.constantFrom(
      ...'a b span p div body blockquote ul li dd dt h1 h2 hr table caption colgroup col tbody tr td'
        .split(' ')
        .flatMap((name) => [`<${name}>`, `<${name}>`, `<${name}>`, `</${name}>`]),
    ),
    { maxLength: 30, size: 'max' },
  )
  .map((tags) => tags.join(''));

it.each(['div', 'blockquote'])('cannot close the %s that it is embedded in', (name) => {
  fc.assert(
    fc.property(omittedEndTagArbitrary, (html) => {
      const { childNodes } = parseFragment(`<${name}>${sanitizeMailHtml(html)}Last</${name}>`);
      expect(childNodes.map(({ nodeName }) => nodeName)).toEqual([name]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('closes every element that it opens, and no other', () => {
  fc.assert(
    fc.property(nestingArbitrary, (html) => {
      const openNames: (string | undefined)[] = [];
      for (const [tag, name] of sanitizeMailHtml(html).matchAll(/<\/?(\w+)[^>]*>/g)) {
        if (tag.startsWith('</')) expect(openNames.pop()).toBe(name);
        else if (!tag.endsWith(' />')) openNames.push(name);
      }
      expect(openNames).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

// A quadratic pattern would not finish these within the test's timeout.
it.each([
  ['open tags', '', '<b>'],
  ['unclosed style elements', '', '<style>'],
  ['unclosed comments', '', '<!--'],
  ['CSS comments', '<style>', '/* '],
  ['spaces in a style', '<img src="https://a.example/" style="', ' '],
  ['spaces after url', '<style>url', ' '],
  ['spaces in a style sheet', '<style>a{', ' '],
  ['spaces in a hiding rule’s selector', `<style>${' '.repeat(2 ** 19)}a b{display:none}`, ' '],
  ['nested CSS blocks', '<style>', 'a{'],
  ['digits in a size', '<img src="https://a.example/" style="width:.', '0'],
  ['slashes in a URL', '<img src="https://a.example', '/o.a'],
  ['unclosed CSS URLs', '<style>', 'url('],
  ['unclosed CSS imports', '<style>', '@import'],
  ['list items in deep nesting', '<b>'.repeat(990), '<li></li>'],
  ['stray end tags', '<b>'.repeat(100), '</i>'],
])('sanitizes 1 MB of %s', (_name, start, repeated) => {
  const html = `${start}${repeated.repeat(2 ** 20 / repeated.length)}"><script>run()</script>`;

  expect(sanitizeMailHtml(html)).not.toContain('<script');
});
