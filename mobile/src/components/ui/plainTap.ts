// For the web only.

/** In pixels, and less than a browser allows before it starts to scroll. */
const MOST_DRIFT = 6;
/** A page that moved this shortly before may still be gliding, and the finger may only mean to stop it. */
const GLIDE_MS = 150;

let scrolledAt = -Infinity;
let landing: TouchEvent | undefined;

addEventListener('scroll', (event) => void (scrolledAt = event.timeStamp), { capture: true, passive: true });
addEventListener('touchstart', (event) => void (landing = event), { capture: true, passive: true });

/**
 * Whether a lifted finger can only have meant a tap. Any other is left to the browser, which sends a click if it was
 * one. So is a tap while typing, since the click also takes the focus out of the field.
 */
export function endsPlainTap({ cancelable, changedTouches: [to] }: TouchEvent): boolean {
  const [from, second] = landing?.touches ?? [];
  if (!cancelable || !landing || !from || !to || second) return false;
  return (
    Math.hypot(to.clientX - from.clientX, to.clientY - from.clientY) <= MOST_DRIFT &&
    scrolledAt < landing.timeStamp - GLIDE_MS &&
    !document.activeElement?.matches('input, textarea')
  );
}
