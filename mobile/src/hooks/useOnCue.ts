import { useEffect, useRef } from 'react';
import { useReducedMotion } from './useReducedMotion';

/** Plays an animation each time `cue` changes to something truthy, unless the system asks for less motion. */
export function useOnCue(cue: unknown, play: () => void): void {
  const played = useRef(cue);
  useEffect(() => {
    const changed = cue !== played.current;
    played.current = cue;
    if (changed && cue && !useReducedMotion.getState()) play();
  });
}
