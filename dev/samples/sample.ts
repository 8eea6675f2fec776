export interface Sample {
  fileName: string;
  bytes: Uint8Array;
  /** This file's entry in the directory's expected.json. */
  expected: unknown;
}
