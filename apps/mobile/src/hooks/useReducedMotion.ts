import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether the user asks for less motion. Reanimated's hook would run all of it at start-up. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => changes.remove();
  }, []);
  return isReduced;
}
