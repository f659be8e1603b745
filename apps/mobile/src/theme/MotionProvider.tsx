import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const MotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return useContext(MotionContext);
}

export function MotionProvider({ children }: PropsWithChildren): ReactElement {
  // Reanimated has the setting synchronously, but only as it was when the process started.
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <MotionContext value={isMotionReduced}>{children}</MotionContext>;
}
