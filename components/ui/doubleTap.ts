import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

let previousTap = { timeMs: -Infinity, x: 0, y: 0 };

/**
 * Records a tap, and returns true if it is the second of a double tap. The record is shared by
 * all buttons, because the first tap often puts another button under the finger.
 */
export function detectDoubleTap({ timeStamp, nativeEvent }: GestureResponderEvent): boolean {
  const tap = { timeMs: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  const isDoubleTap =
    Math.abs(tap.timeMs - previousTap.timeMs) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_DISTANCE;
  if (!isDoubleTap) previousTap = tap;
  return isDoubleTap;
}
