/** Whether a press ends a double tap, even if its first half put another control in this place. */
export const isSecondTap = (event) => event.detail === 2;
