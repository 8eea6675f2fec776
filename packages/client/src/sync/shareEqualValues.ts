function isEqual(first: unknown, second: unknown): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return first === second;
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Makes equal strings and equal string arrays in the fields `fieldNames` one value in memory. Parsed
 * records each have their own copy of their owner, readers and addresses, which is a third of their size.
 * Name only fields whose values repeat: V8 interns a string that is looked up, and visits every interned
 * string in the pause of a full garbage collection.
 */
export function shareEqualValues<Item>(records: readonly Item[], fieldNames: readonly (keyof Item)[]): void {
  for (const name of fieldNames) {
    const sharedValues = new Map<unknown, Item[typeof name]>();
    for (const record of records) {
      const value = record[name];
      // The last item tells most arrays apart, and the comparison makes sharing safe.
      const key: unknown = Array.isArray(value) ? value[value.length - 1] : value;
      const shared = sharedValues.get(key);
      if (shared !== undefined && isEqual(shared, value)) record[name] = shared;
      else sharedValues.set(key, value);
    }
  }
}
