import fc from 'fast-check';

/** Fixed, so that a failure repeats. */
export const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

/** Text that joins a format's own syntax with arbitrary code units, unpaired surrogates included. */
export function buildTextArbitrary(
  fragments: readonly string[],
  maxFragmentCount = 30,
): fc.Arbitrary<string> {
  const codeUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  const fragment = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...fragments) },
    { weight: 1, arbitrary: fc.string({ maxLength: 4 }) },
    { weight: 1, arbitrary: codeUnit },
  );
  return fc.array(fragment, { maxLength: maxFragmentCount, size: 'max' }).map((parts) => parts.join(''));
}
