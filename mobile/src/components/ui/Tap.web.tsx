import type { KeyboardEvent, MouseEvent, ReactElement, TouchEvent } from 'react';
import { elementFor } from './elementFor';
import { endsPlainTap } from './plainTap';
import type * as Phone from './Tap';
import { tapStyles } from './tapStyles';

/**
 * In a browser a Pressable redraws for hover, focus, press and release, all before the tap is answered. Here the
 * pressed look is a rule in index.html.
 */
export const Tap: typeof Phone.Tap = ({
  role = 'button',
  style,
  onPress,
  disabled,
  accessibilityHint,
  accessibilityState,
  ...rest
}): ReactElement => {
  const onClick = (event: MouseEvent | TouchEvent): void => {
    event.stopPropagation();
    if (!disabled) onPress();
  };
  // As on a phone, a finger is answered as it lifts. The browser would first play it back as a mouse.
  const onTouchEnd = (event: TouchEvent): void => {
    if (!endsPlainTap(event.nativeEvent)) return;
    event.preventDefault();
    onClick(event);
  };
  // Only a button gets its keys from the browser, and a key that is held down must count once.
  const onKeyDown = (event: KeyboardEvent): void => {
    if ((event.key !== ' ' && event.key !== 'Enter') || (role === 'button' && !event.repeat)) return;
    event.preventDefault();
    if (!disabled && !event.repeat) onPress();
  };

  return elementFor('tap', {
    role,
    'aria-disabled': disabled,
    tabIndex: disabled ? -1 : 0,
    style: [tapStyles.target, style, disabled && tapStyles.disabled],
    onClick,
    onTouchEnd,
    onKeyDown,
    ...rest,
  });
};
