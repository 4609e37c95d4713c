const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let last = {};

/** Whether a press ends a double tap, even if its first half put another control in this place. */
export function isSecondTap(event) {
  const { timestamp, pageX, pageY } = event?.nativeEvent ?? {};
  const elapsed = timestamp - last.timestamp;
  const second =
    elapsed < WITHIN_MS && Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_POINTS;
  // A press without a position came from a screen reader or a keyboard, not from a finger.
  last = second || !pageY ? {} : { timestamp, pageX, pageY };
  return second;
}
