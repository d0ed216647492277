import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** Resets to `closedValue` on blur, because on iOS an open modal would cover a pushed alert. */
export function useModalState<Value>(closedValue: Value): [Value, (value: Value) => void] {
  const [value, setValue] = useState(closedValue);
  useFocusEffect(useCallback(() => () => setValue(closedValue), [closedValue]));
  return [value, setValue];
}
