import { describe, expect, it } from 'vitest';
import { isEmptyQuery, metadataQuerySchema, parseQuery } from './query';

describe('parseQuery', () => {
  it('reads each word as a prefix, without case and accents', () => {
    expect(parseQuery('Café  ZÜR').phrases).toEqual([
      { tokens: ['cafe'], isPrefix: true },
      { tokens: ['zur'], isPrefix: true },
    ]);
  });

  it.each(['"board pack"', '“board pack”'])('reads %s as an exact phrase', (text) => {
    expect(parseQuery(text).phrases).toEqual([{ tokens: ['board', 'pack'], isPrefix: false }]);
  });

  it('reads a phrase that is not closed yet as a prefix', () => {
    expect(parseQuery('"board pa').phrases).toEqual([{ tokens: ['board', 'pa'], isPrefix: true }]);
  });

  it('reads senders and recipients, also quoted ones', () => {
    expect(parseQuery('From:"Amir Khan" to:dana@alder')).toMatchObject({
      phrases: [],
      senders: [{ tokens: ['amir', 'khan'], isPrefix: false }],
      recipients: [{ tokens: ['dana', 'alder'], isPrefix: true }],
    });
  });

  it.each(['from: dana', 'to:  "Amir Khan"', 'after: 2026-03', 'has: attachment'])(
    'ignores the space after the operator in %s',
    (text) => {
      expect(parseQuery(text)).toEqual(parseQuery(text.replace(/: +/, ':')));
    },
  );

  it('does not read an operator as the value of an empty one', () => {
    expect(parseQuery('from: to:dana')).toEqual(parseQuery('to:dana'));
  });

  it('reads a day, a month or a year as its local start', () => {
    expect(parseQuery('after:2026/3/9 before:2027')).toMatchObject({
      startAt: new Date(2026, 2, 9).getTime(),
      endAt: new Date(2027, 0, 1).getTime(),
    });
  });

  it.each([
    ['before:2027-02-30', 'before'],
    ['after:yesterday', 'after'],
    ['has:wings', 'has'],
  ])('reports %s as invalid', (text, operator) => {
    expect(parseQuery(text).invalidOperator).toBe(operator);
  });

  it('reads an unknown operator as text', () => {
    expect(parseQuery('re:budget').phrases).toEqual([{ tokens: ['re', 'budget'], isPrefix: true }]);
  });

  it.each(['', '  ', 'from:', '"', '*** ()', '🎉'])('reads %j as empty', (text) => {
    expect(isEmptyQuery(parseQuery(text))).toBe(true);
  });
});

describe('metadataQuerySchema', () => {
  it('refuses a token with regular expression syntax', () => {
    const query = { ...parseQuery(''), phrases: [{ tokens: ['(a+)+'], isPrefix: true }] };

    expect(metadataQuerySchema.safeParse(query).success).toBe(false);
  });
});
