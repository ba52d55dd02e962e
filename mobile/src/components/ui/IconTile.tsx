import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size } from '../../theme/metrics';
import { Box } from './hosts';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import type { TintedTone } from './tones';
import { useTints } from './useTones';

interface Props {
  name: IconName;
  tone?: TintedTone;
  /** The big circle that leads an empty state. */
  large?: boolean;
}

export function IconTile({ name, tone = 'green', large }: Props): ReactElement {
  return (
    <Box style={[styles.tile, large && styles.large, useTints()[tone]]}>
      <Icon name={name} tone={tone} size={large ? 44 : 20} />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 92, height: 92, borderRadius: radius.round },
});
