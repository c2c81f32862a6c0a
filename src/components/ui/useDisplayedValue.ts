import { startTransition, useOptimistic } from 'react';

/**
 * In a sheet, a control's `value` passes through a portal and arrives one render late. The setter
 * shows the user's change meanwhile, so that the native control is not reset to the old value.
 */
export function useDisplayedValue<Value>(value: Value): [Value, (nextValue: Value) => void] {
  const [displayedValue, setDisplayedValue] = useOptimistic(value);
  return [displayedValue, (nextValue): void => startTransition(() => setDisplayedValue(nextValue))];
}
