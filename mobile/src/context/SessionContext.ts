import type { SafetyText } from '@hcs/core/safety/text';
import type { LineBook } from '@hcs/core/session/model';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ControlState, SessionControls } from '../actions/session/controls';
import type { LiveSession } from '../actions/session/runner';

export interface SessionKit {
  controls: SessionControls;
  lines: LineBook;
  safetyText: SafetyText;
}

export const SessionContext = createContext<SessionKit | null>(null);

/** Holding it redraws nothing. */
export function useSessionKit(): SessionKit {
  const kit = use(SessionContext);
  if (!kit) throw new Error('useSessionKit needs a SessionContext above it');
  return kit;
}

/** Redraws only when the selected value changes, so that a tick redraws its own row and little else. */
export function useLive<T>(select: (live: LiveSession) => T): T {
  return useStore(useSessionKit().controls.runner.store, select);
}

export function useControlState<T>(select: (state: ControlState) => T): T {
  return useStore(useSessionKit().controls.store, select);
}
