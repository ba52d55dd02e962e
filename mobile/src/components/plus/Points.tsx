import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { typeStyles } from '../../theme/type';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface Point {
  text: string;
  /** A tick unless given. */
  icon?: IconName;
}

interface Props {
  points: readonly Point[];
  variant?: 'body' | 'small';
}

export function Points({ points, variant = 'body' }: Props): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {points.map(({ text, icon = 'checkmark-circle' }) => (
        <View key={text} role="listitem" style={styles.point}>
          <View style={[styles.icon, { height: typeStyles[variant].lineHeight }]}>
            <Icon name={icon} tone="green" size={18} />
          </View>
          <Text variant={variant} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  point: { flexDirection: 'row', gap: space.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
