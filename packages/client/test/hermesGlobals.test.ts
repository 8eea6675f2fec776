import { existsSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { repositoryRoot } from '@waxwing/dev/support/paths';
import { build, type Plugin } from 'esbuild';
import { beforeAll, describe, expect, it } from 'vitest';

/** What Node has, and Hermes with React Native 0.86 and Expo 57 lacks or cannot be relied on to have. */
const MISSING_BUILT_INS =
  `WebAssembly SharedArrayBuffer Atomics FinalizationRegistry Intl.Segmenter Intl.PluralRules
  Intl.RelativeTimeFormat Intl.ListFormat Intl.DisplayNames Intl.Locale Intl.supportedValuesOf Array.fromAsync
  Array.prototype.toSorted Array.prototype.toReversed Array.prototype.toSpliced Array.prototype.with Object.groupBy
  Map.groupBy String.prototype.isWellFormed String.prototype.toWellFormed`.split(/\s+/);

const ENTRY = `
  export { createClient } from '@waxwing/client/auth/createClient';
  export { readCalendarContents } from '@waxwing/client/calendar/calendarFiles';
  export { decodeFileText } from '@waxwing/core/decodeFileText';
  export { getNameKey } from '@waxwing/core/mail/nameKey';
  export { sanitizeMailHtml } from '@waxwing/core/mail/sanitizeMailHtml';
  export { taskListNameSchema } from '@waxwing/core/tasks/schema';
  export { parseQuery } from '@waxwing/core/search/query';
  export { parse as parseHostname } from 'tldts';`;

/** Expo's polyfill. */
class Utf8OnlyDecoder extends TextDecoder {
  constructor(label = 'utf-8', options = {}) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

// No Buffer, crypto, require, document or Image, and a process with nothing but env.
const context = createContext({
  ...{ console, setTimeout, clearTimeout, setInterval, clearInterval, queueMicrotask, atob, btoa },
  ...{ URL, URLSearchParams, AbortController, TextEncoder, TextDecoder: Utf8OnlyDecoder },
  navigator: { product: 'ReactNative' },
  process: { env: {} },
});

/** Metro applies a package's `react-native` file map before its `browser` map. esbuild knows only the latter. */
const nativeFilesPlugin: Plugin = {
  name: 'native-files',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^\..*\/(platform|utf16|utf8\.auto)\.js$/ }, ({ path: request, resolveDir }) => {
      const nativePath = path.join(resolveDir, request.replace(/\.js$/, '.native.js'));
      return existsSync(nativePath) ? { path: nativePath } : undefined;
    }),
};

const evaluateCode = (code: string): unknown => runInContext(code, context);

beforeAll(async () => {
  const { outputFiles } = await build({
    stdin: { contents: ENTRY, resolveDir: repositoryRoot },
    bundle: true,
    write: false,
    globalName: 'app',
    // As Metro resolves packages.
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    plugins: [nativeFilesPlugin],
  });
  evaluateCode('globalThis.window = globalThis.self = globalThis.global = globalThis');
  evaluateCode(MISSING_BUILT_INS.map((name) => `delete globalThis.${name};`).join(''));
  evaluateCode(outputFiles[0]?.text ?? '');
}, 120_000);

describe("with only a phone's globals", () => {
  it('the client and its libraries load', () => {
    expect(evaluateCode('typeof app.createClient')).toBe('function');
  });

  it('the sanitizer decodes entities and filters a style', () => {
    const html = '<a href="https://a.example/" style="color:red;background:url(a)">&eacute;</a>';

    expect(evaluateCode(`app.sanitizeMailHtml('${html}')`)).toBe(
      '<a href="https://a.example/" style="color:red;">é</a>',
    );
  });

  it('tldts finds a domain', () => {
    expect(evaluateCode("app.parseHostname('https://mail.alder.co.uk/a').domain")).toBe('alder.co.uk');
  });

  it('ical.js reads an event in a time zone', async () => {
    const lines = [
      'BEGIN:VCALENDAR',
      'BEGIN:VEVENT',
      'UID:1',
      'DTSTART;TZID=Europe/Oslo:20300107T090000',
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    const bytes = `Uint8Array.from(${JSON.stringify([...Buffer.from(lines.join('\r\n'))])})`;

    const startAt = await evaluateCode(
      `app.readCalendarContents(${bytes}, 'UTC').then(({ events }) => events[0].startAt)`,
    );

    expect(startAt).toBe(Date.parse('2030-01-07T08:00Z'));
  });

  it.each([
    ['Windows-1252', [0x53, 0xf8]],
    ['UTF-16', [0xff, 0xfe, 0x53, 0, 0xf8, 0]],
  ])('a file in %s decodes', (_name, bytes) => {
    expect(evaluateCode(`app.decodeFileText(Uint8Array.of(${bytes.join()}))`)).toBe('Sø');
  });

  it('zod parses a value', () => {
    expect(evaluateCode("app.taskListNameSchema.parse(' Launch ')")).toBe('Launch');
  });

  it('a confusable name gets the same key', () => {
    expect(evaluateCode("app.getNameKey('Dаna') === app.getNameKey('Dana')")).toBe(true);
  });

  it('a query is folded', () => {
    expect(evaluateCode("app.parseQuery('Zürich').phrases[0].tokens[0]")).toBe('zurich');
  });
});
