import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';

/** The lower part of a long screen, which is drawn after the frame that opens it. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
