import { PROPERTY_OPTIONS } from '@waxwing/dev/testing/arbitraries';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { OutputBuffer } from './outputBuffer';

const buildText = (maxLength: number): fc.Arbitrary<string> =>
  fc.string({ unit: fc.constantFrom('a', 'b'), maxLength });

it('returns the appended texts, whatever the source and the indexes are', () => {
  const appendArbitrary = fc.tuple(buildText(2), fc.option(fc.nat(12), { nil: undefined }));

  fc.assert(
    fc.property(buildText(10), fc.array(appendArbitrary), (source, appends) => {
      const buffer = new OutputBuffer(source);
      for (const [text, sourceIndex] of appends) buffer.append(text, sourceIndex);
      expect(buffer.getText()).toBe(appends.map(([text]) => text).join(''));
    }),
    PROPERTY_OPTIONS,
  );
});
