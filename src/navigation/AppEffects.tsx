/** Runs the effects that last as long as the app and may navigate. */
export function AppEffects(): null {
  return null;
}
