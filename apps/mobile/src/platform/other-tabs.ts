/** Calls back when another browser tab changes what is stored. A phone runs the app only once. */
export function onStoredElsewhere(_listener: () => void): () => void {
  return () => undefined;
}
