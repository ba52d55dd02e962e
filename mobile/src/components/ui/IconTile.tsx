import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size } from '../../theme/metrics';
import { usePalette } from '../../theme/themed';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { tintsOf } from './tones';
import type { TintedTone } from './tones';

interface Props {
  name: IconName;
  tone?: TintedTone;
  /** The big circle that leads an empty state. */
  large?: boolean;
}

export function IconTile({ name, tone = 'green', large }: Props): ReactElement {
  const backgroundColor = tintsOf(usePalette())[tone];
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor }]}>
      <Icon name={name} tone={tone} size={large ? 44 : 20} />
    </View>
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
