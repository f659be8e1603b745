import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

// The `autoFocus` prop fires before an Android modal's window has focus, and no keyboard appears.
const FOCUS_DELAY_MS = 150;

export function useDelayedFocus(isEnabled: boolean): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);

  return inputRef;
}
