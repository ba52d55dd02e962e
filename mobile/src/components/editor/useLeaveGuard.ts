import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useUnloadWarning } from './useUnloadWarning';

export interface LeaveGuard {
  /** The way out that the user tried while there were edits. It waits for an answer. */
  heldBack: NavigationAction | null;
  stay: () => void;
  /** Leaves without asking. */
  leave: (action: NavigationAction) => void;
}

/** Holds back every way of leaving the screen, Android's and the browser's back buttons included. */
export function useLeaveGuard(edited: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null);
  const guarding = edited && !wayOut;

  usePreventRemove(guarding, ({ data }) => setHeldBack(data.action));
  useUnloadWarning(guarding);
  // In an effect, so that the guard is down and any sheet is closed first.
  useEffect(() => {
    if (wayOut) navigation.dispatch(wayOut);
  }, [navigation, wayOut]);

  return { heldBack: wayOut ? null : heldBack, stay: () => setHeldBack(null), leave: setWayOut };
}
