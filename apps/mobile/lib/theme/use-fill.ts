import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

export const FILL_MS = 450;

/** Eases from `start` to `fraction`, or jumps there when the system asks for reduced motion. */
export function useFill(fraction: number, start = 0) {
  const fill = useSharedValue(start);
  useEffect(() => {
    fill.set(withTiming(fraction, { duration: FILL_MS, easing: Easing.out(Easing.cubic) }));
  }, [fill, fraction]);
  return fill;
}
