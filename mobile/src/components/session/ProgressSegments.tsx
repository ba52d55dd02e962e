import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../context/preferences';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';

interface Props {
  count: number;
  total: number;
}

/** Past this many, segments are too thin to count and the bar is drawn whole. */
const MOST_SEGMENTS = 12;

export function ProgressSegments({ count, total }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      accessible
      aria-label={t('session.progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={count}
      style={styles.bar}
    >
      {total <= MOST_SEGMENTS ? (
        Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.segment, index < count && styles.filled]} />
        ))
      ) : (
        <View style={styles.segment}>
          <View style={[styles.segment, styles.filled, { width: `${(100 * count) / total}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { height: space.xs, flexDirection: 'row', gap: space.xxs },
  segment: { flex: 1, borderRadius: radius.round, backgroundColor: palette.track },
  filled: { backgroundColor: palette.accent },
}));
