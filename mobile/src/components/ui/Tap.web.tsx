import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { View } from 'react-native';
import type * as Phone from './Tap';
import { tapStyles } from './tapStyles';

const MARK = { tap: true };

/**
 * In a browser a Pressable redraws for hover, focus, press and release, all before the tap is answered. Here the
 * pressed look is a rule in index.html.
 */
export const Tap: typeof Phone.Tap = ({
  role = 'button',
  style,
  onPress,
  disabled,
  ...rest
}): ReactElement => {
  const onClick = (event: MouseEvent): void => {
    event.stopPropagation();
    if (!disabled) onPress();
  };
  // Only a button gets its keys from the browser, and a key that is held down must count once.
  const onKeyDown = (event: KeyboardEvent): void => {
    if ((event.key !== ' ' && event.key !== 'Enter') || (role === 'button' && !event.repeat)) return;
    event.preventDefault();
    if (!disabled && !event.repeat) onPress();
  };

  return (
    <View
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[tapStyles.target, style, disabled && tapStyles.disabled]}
      {...{ dataSet: MARK, onClick, onKeyDown }}
      {...rest}
    />
  );
};
