import { expect, it } from 'vitest';
import { decodeUtf8, encodeUtf8 } from '../encoding';
import { decodePlaintext, encodePlaintext } from './plaintext';

const VECTORS: [name: string, fields: unknown, plaintext: string][] = [
  ['fields without bodyHtml', { text: 'a\nb' }, '{"text":"a\\nb"}'],
  ['bodyHtml', { title: 'a\nb', bodyHtml: '<p id="é">\n</p>' }, '{"title":"a\\nb"}\n<p id="é">\n</p>'],
  ['an empty bodyHtml', { bodyHtml: '' }, '{}\n'],
  ['a nested bodyHtml', { draft: { bodyHtml: '\n' } }, '{"draft":{"bodyHtml":"\\n"}}'],
];

it.each(VECTORS)('encodes %s', (_name, fields, plaintext) => {
  expect(decodeUtf8(encodePlaintext(fields))).toBe(plaintext);
});

it.each(VECTORS)('decodes %s', (_name, fields, plaintext) => {
  expect(decodePlaintext(encodeUtf8(plaintext))).toEqual(fields);
});
