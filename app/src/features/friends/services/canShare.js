/** Every phone has a share sheet. */
export const canShare = true;
