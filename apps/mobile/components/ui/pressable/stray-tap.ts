import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 16;

let last = { control: '', at: -Infinity, x: 0, y: 0 };

/**
 * Whether this is the second half of a double tap, falling on a control that the first half
 * brought up or uncovered. A press by keyboard or screen reader has no position, and never is.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent.pageY) return false;
  const { pageX: x, pageY: y } = event.nativeEvent;
  const at = event.timeStamp;
  const repeats = at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (repeats && control !== last.control) return true;
  last = { control, at, x, y };
  return false;
}
