/** A phone's navigator announces each screen itself: see `useWebPage.web.js`. */
export function useWebPage() {}
