import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { Box } from './hosts';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import type { TintedTone } from './tones';
import { useTints } from './useTones';

interface Props {
  label: string;
  tone?: TintedTone;
  icon?: IconName;
  large?: boolean;
}

export function Pill({ label, tone = 'green', icon, large }: Props): ReactElement {
  return (
    <Box style={[styles.pill, large && styles.large, useTints()[tone]]}>
      {icon && <Icon name={icon} tone={tone} size={large ? 15 : 12} />}
      <Text variant={large ? 'smallStrong' : 'captionStrong'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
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
