import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** State that resets when its screen loses focus, so that an open sheet never covers the next screen. */
export function useStateUntilBlur<Value>(initialValue: Value): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initialValue);
  useFocusEffect(useCallback(() => () => setValue(initialValue), [initialValue]));

  return [value, setValue];
}
