/** A phone has every screen already. */
export function prefetchScreens(): () => void {
  return () => {};
}
