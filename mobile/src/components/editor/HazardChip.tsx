import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Tap } from '../ui/Tap';
import type { TintedTone } from '../ui/tones';

interface Props {
  label: string;
  /** What a screen reader says, which also tells what a tap does. */
  spoken: string;
  icon: IconName;
  tone?: TintedTone;
  onPress: () => void;
}

export function HazardChip({ label, spoken, icon, tone = 'safety', onPress }: Props): ReactElement {
  return (
    <Tap aria-label={spoken} onPress={onPress} style={styles.target}>
      <Pill large label={label} icon={icon} tone={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center', maxWidth: '100%' } });
