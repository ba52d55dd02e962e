/** Runs once the next frame has been drawn. No frame comes while the app is in the background. */
export function afterFrame(run: () => void): void {
  requestAnimationFrame(() => setTimeout(run, 0));
}
