/** A phone has no reload, and gives no say in being closed. */
export function askBeforeUnload(): () => void {
  return () => {};
}
