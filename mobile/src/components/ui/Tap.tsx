import type { ReactElement, Ref } from 'react';
import { Pressable } from 'react-native';
import type { View, ViewProps } from 'react-native';
import { tapStyles } from './tapStyles';

export interface TapProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  ref?: Ref<View>;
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
