/**
 * Makes equal strings and equal string arrays in the fields of `records` one value in memory. Parsed
 * records each have their own copy of their owner, readers and addresses, which is a third of their size.
 */
export function shareEqualValues(records: readonly object[]): void {
  const strings = new Map<string, string>();
  const arrays = new Map<unknown, unknown[]>();
  for (const record of records as Record<string, unknown>[]) {
    for (const name in record) {
      const value = record[name];
      if (typeof value === 'string') {
        const shared = strings.get(value);
        if (shared === undefined) strings.set(value, value);
        else record[name] = shared;
      } else if (Array.isArray(value)) {
        // The last item tells most arrays apart, and the comparison makes sharing safe.
        const lastItem: unknown = value[value.length - 1];
        const shared = arrays.get(lastItem);
        if (shared?.length === value.length && shared.every((item, index) => item === value[index]))
          record[name] = shared;
        else arrays.set(lastItem, value);
      }
    }
  }
}
