import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated knows the setting at launch; this also follows it afterwards. */
export function useReducedMotionSetting(): boolean {
  const [reduced, setReduced] = useState(useReducedMotion());
  useEffect(() => {
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listener?.remove();
  }, []);
  return reduced;
}
