import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ViewProps } from 'react-native';
import type { BoxProps } from './hosts';
import { tapStyles } from './tapStyles';

export interface TapProps
  extends Omit<BoxProps, 'accessible'>, Pick<ViewProps, 'accessibilityHint' | 'accessibilityState'> {
  onPress: () => void;
  disabled?: boolean;
}

/** The base of every control: a role, room for a thumb, and a pressed look. */
export function Tap({ role = 'button', style, onPress, disabled, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        tapStyles.target,
        style,
        pressed && tapStyles.pressed,
        disabled && tapStyles.disabled,
      ]}
      {...rest}
    />
  );
}
