/** Calls `listener(key)` when another tab saves a value. Returns a function that stops it. */
export function onOtherTabWrite(listener) {
  const onStorage = ({ key, newValue }) => newValue !== null && listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
