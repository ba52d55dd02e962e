import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { PausedSession } from './PausedSession';

/** Home's offer to go back to a paused session. */
export function ResumeCard(): ReactElement | null {
  // While the session is on screen, Home lies under it and must not redraw on every tick.
  const focused = useIsFocused();
  const paused = useBoardState(({ docs }) => (focused ? docs.session.running : null));
  return paused && <PausedSession session={paused} />;
}
