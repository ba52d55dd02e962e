import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';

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
    <Box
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
          <Box key={index} style={[styles.segment, index < count && styles.filled]} />
        ))
      ) : (
        <Box style={styles.segment}>
          <Box style={[styles.segment, styles.filled, { width: `${(100 * count) / total}%` }]} />
        </Box>
      )}
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { height: space.xs, flexDirection: 'row', gap: space.xxs },
  segment: { flex: 1, borderRadius: radius.round, backgroundColor: palette.track },
  filled: { backgroundColor: palette.accent },
}));
