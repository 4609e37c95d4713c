/** Keyboard shortcuts belong to the website: see `useKeys.web.js`. */
export function useKeys() {}

export function KeyScope({ children }) {
  return children;
}
