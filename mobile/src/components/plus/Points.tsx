import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { typeStyles } from '../../theme/type';
import { Box } from '../ui/hosts';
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
    <Box role="list" style={styles.list}>
      {points.map(({ text, icon = 'checkmark-circle' }) => (
        <Box key={text} role="listitem" style={styles.point}>
          <Box style={[styles.icon, { height: typeStyles[variant].lineHeight }]}>
            <Icon name={icon} tone="green" size={18} />
          </Box>
          <Text variant={variant} style={styles.text}>
            {text}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  point: { flexDirection: 'row', gap: space.sm },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
