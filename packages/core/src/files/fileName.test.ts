import { describe, expect, it } from 'vitest';
import { encodeUtf8 } from '../encoding';
import { getFileNameKey, getUniqueFileName, toSafeFileName } from './fileName';

describe('toSafeFileName', () => {
  it.each([
    ['Q1/Q2.pdf', 'Q1_Q2.pdf'],
    ['..', '_'],
    ['..\\..\\boot.ini', '__.._boot.ini'],
    ['photo\u202egpj.exe', 'photo_gpj.exe'],
    ['Party 🎉.png', 'Party 🎉.png'],
    ['  ', 'file'],
  ])('turns %j into %j', (name, expected) => {
    expect(toSafeFileName(name)).toBe(expected);
  });

  it('shortens a long name by whole characters and keeps its extension', () => {
    const safeName = toSafeFileName(`${'🎉'.repeat(100)}.pdf`);

    expect(safeName).toBe(`${'🎉'.repeat(49)}.pdf`);
    expect(encodeUtf8(safeName)).toHaveLength(200);
  });
});

describe('getUniqueFileName', () => {
  it.each([
    ['a.txt', [], 'a.txt'],
    ['a.txt', ['A.TXT'], 'a (2).txt'],
    ['a.txt', ['a.txt', 'a (2).txt'], 'a (3).txt'],
    ['.env', ['.env'], '.env (2)'],
    ['caf\u00e9', ['cafe\u0301'], 'caf\u00e9 (2)'],
  ])('names %j beside %j as %j', (name, usedNames, expected) => {
    expect(getUniqueFileName(name, new Set(usedNames.map(getFileNameKey)))).toBe(expected);
  });
});
