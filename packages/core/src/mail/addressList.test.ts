import { describe, expect, it } from 'vitest';
import { parseAddressList } from './addressList';

describe('parseAddressList', () => {
  it.each([
    'a@x.example, B@x.example',
    'a@x.example;b@x.example;',
    'a@x.example\nb@x.example\na@x.example',
    'a@x.example b@x.example',
    '"Okafor, Ann" <a@x.example>, Ben <b@x.example>',
    'Okafor, Ann <a@x.example>; Sato, Ben <b@x.example>',
  ])('reads %j', (text) => {
    expect(parseAddressList(text)).toEqual({ addresses: ['a@x.example', 'b@x.example'], invalidEntries: [] });
  });

  it('keeps an entry that is not an address', () => {
    expect(parseAddressList('a@x.example, ben@').invalidEntries).toEqual(['ben@']);
  });
});
