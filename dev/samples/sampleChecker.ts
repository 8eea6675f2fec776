export interface Sample {
  fileName: string;
  bytes: Uint8Array;
  /** This file's entry in the directory's expected.json. */
  expected: unknown;
}

/** The default export of `dev/samples/<kind>.ts`. Throws when the result differs from `expected`. */
export type SampleChecker = (sample: Sample) => void | Promise<void>;
