import { loadSafetyText } from '@hcs/core/safety/text';
import type { SafetyText } from '@hcs/core/safety/text';
import { useWording } from '../../context/preferences';
import { preload, useLoaded } from '../../hooks/useLoaded';

/** The hazard catalogue's words in the reader's language; undefined while they load. */
export function useSafetyText(): SafetyText | undefined {
  return useLoaded(
    loadSafetyText,
    useWording((wording) => wording.language),
  );
}

export function preloadSafetyText(): Promise<void> {
  return preload(loadSafetyText, useWording.getState().language);
}
