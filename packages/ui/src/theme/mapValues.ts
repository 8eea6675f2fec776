export function mapValues<Key extends string, Value, Result>(
  values: Record<Key, Value>,
  mapValue: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(values).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}
