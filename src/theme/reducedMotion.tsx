import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  ReducedMotionConfig,
  ReduceMotion,
  useReducedMotion as useReducedMotionAtLaunch,
} from 'react-native-reanimated';

/** Null until the system setting changes while the app runs. */
const ReducedMotionContext = createContext<boolean | null>(null);

/** Applies a change of the system setting, which Reanimated by itself reads only at launch. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const [isReduced, setIsReduced] = useState<boolean | null>(null);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return (): void => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>
      {isReduced !== null && (
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </ReducedMotionContext>
  );
}

export function useReducedMotion(): boolean {
  const isReducedAtLaunch = useReducedMotionAtLaunch();
  return use(ReducedMotionContext) ?? isReducedAtLaunch;
}
