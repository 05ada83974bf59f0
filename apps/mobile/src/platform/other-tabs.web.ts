/** Calls back when another browser tab changes what is stored. Returns a function that stops it. */
export function onStoredElsewhere(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
