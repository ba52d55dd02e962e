import type { ReactElement } from 'react';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Tap } from './Tap';
import type { TapProps } from './Tap';
import { Text } from './Text';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  chosen: boolean;
  /** A `button` chip can be tapped off again; a `radio` chip gives way only to another. */
  role?: 'button' | 'radio';
}

export function Chip({ label, chosen, role = 'radio', style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const state =
    role === 'radio'
      ? { 'aria-checked': chosen }
      : { 'aria-pressed': chosen, accessibilityState: { selected: chosen } };
  return (
    <Tap role={role} style={[styles.chip, chosen && styles.chosen, style]} {...state} {...rest}>
      <Text variant={chosen ? 'smallStrong' : 'small'} tone={chosen ? 'onButton' : 'text'} centred>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
