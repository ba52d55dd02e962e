import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Tap } from './Tap';
import type { TapProps } from './Tap';
import type { Tone } from './tones';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...rest }: Props): ReactElement {
  return (
    <Tap aria-label={label} style={[styles.centred, style]} {...rest}>
      <Icon name={icon} size={24} tone={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
