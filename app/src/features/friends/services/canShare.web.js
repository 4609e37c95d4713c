/** Most desktop browsers have no share sheet. */
export const canShare = 'share' in navigator;
