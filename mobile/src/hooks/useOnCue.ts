import { useEffect, useRef } from 'react';
import { afterFrame } from '../afterFrame';
import { useReducedMotion } from './useReducedMotion';

/** Plays an animation each time `cue` changes to something truthy, unless the system asks for less motion. */
export function useOnCue(cue: unknown, play: () => void): void {
  const played = useRef(cue);
  useEffect(() => {
    const changed = cue !== played.current;
    played.current = cue;
    // Setting it up must not hold up the frame that shows the change.
    if (changed && cue && !useReducedMotion.getState()) afterFrame(play);
  });
}
