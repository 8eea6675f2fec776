import { buildTextArbitrary, PROPERTY_OPTIONS } from '@waxwing/dev/testing/arbitraries';
import fc from 'fast-check';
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

// A quadratic pattern would not finish these within the test's timeout.
it.each([
  ['open tags', '', '<b>'],
  ['unclosed style elements', '', '<style>'],
  ['unclosed comments', '', '<!--'],
  ['CSS comments', '<style>', '/* '],
  ['spaces in a style', '<img src="https://a.example/" style="', ' '],
  ['spaces after url', '<style>url', ' '],
  ['stray end tags', '<b>'.repeat(100), '</i>'],
])('sanitizes 1 MB of %s', (_name, start, repeated) => {
  const html = `${start}${repeated.repeat(2 ** 20 / repeated.length)}"><script>run()</script>`;

  expect(sanitizeMailHtml(html)).not.toContain('<script');
});
