import { useEffect, useState } from 'react';

/**
 * Follows `value` in a later task. Use it in place of `useDeferredValue` for a list's data: FlashList changes
 * its layout while it renders, so a render that React interrupts leaves it with rows that do not exist.
 */
export function useNextTaskValue<Value extends string | number>(value: Value): Value {
  const [appliedValue, setAppliedValue] = useState(value);
  useEffect(() => {
    if (value === appliedValue) return undefined;
    const timer = setTimeout(() => setAppliedValue(value), 0);
    return () => clearTimeout(timer);
  }, [value, appliedValue]);
  return appliedValue;
}
