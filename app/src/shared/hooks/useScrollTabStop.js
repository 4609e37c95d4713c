/** Tab stops belong to the website: see `useScrollTabStop.web.js`. */
export function useScrollTabStop() {}
