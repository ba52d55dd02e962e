import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/themed';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { tintsOf } from './tones';
import type { TintedTone } from './tones';

interface Props {
  label: string;
  tone?: TintedTone;
  icon?: IconName;
  large?: boolean;
}

export function Pill({ label, tone = 'green', icon, large }: Props): ReactElement {
  const backgroundColor = tintsOf(usePalette())[tone];
  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={large ? 15 : 12} />}
      <Text variant={large ? 'smallStrong' : 'captionStrong'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  large: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  label: { flexShrink: 1, minWidth: 0 },
});
