import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import type * as Phone from './useKeyboardPlace';

/**
 * A browser drops the focus when a screen is hidden. This starts a pushed screen at its heading, and gives the focus
 * back to the control that had it when a screen is returned to.
 */
export const useKeyboardPlace: typeof Phone.useKeyboardPlace = (focused, pushed) => {
  const screen = useRef<View & HTMLElement>(null);
  const place = useRef<HTMLElement>(null);

  useEffect(() => {
    const root = screen.current;
    if (!root || !focused) return;

    const { activeElement, body } = document;
    if (activeElement === body || activeElement?.closest('[aria-hidden=true]')) {
      const heading = pushed ? root.querySelector('h1') : null;
      if (heading) Object.assign(heading, { tabIndex: -1 }).style.outline = 'none';
      (place.current?.isConnected ? place.current : heading)?.focus({ preventScroll: true });
    }

    const remember = ({ target }: FocusEvent): void => void (place.current = target as HTMLElement);
    root.addEventListener('focusin', remember);
    return () => root.removeEventListener('focusin', remember);
  }, [focused, pushed]);

  return screen;
};
