import type { PlannedRoom } from '@hcs/core/planner/overview';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  planned: PlannedRoom;
  before: number;
}

/** A room's score as a bar, on which the stronger green is what this session added. */
export function ScoreChange({ planned: { room, score }, before }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Box
      role="img"
      accessible
      aria-label={t('session.ending.scoreChange', { room: room.name, before, after: score })}
      style={styles.room}
    >
      <Box style={styles.line}>
        <Text variant="bodyStrong" style={styles.name}>
          {room.name}
        </Text>
        <Box style={styles.scores}>
          {before !== score && (
            <>
              <Text tone="second">{before}</Text>
              <Icon name="arrow-forward" tone="second" size={16} />
            </>
          )}
          <Text variant="subheading" tone="green">
            {score}
          </Text>
        </Box>
      </Box>
      <Box style={styles.track}>
        <Box style={[styles.fill, { width: `${score}%` }]} />
        {before < score && <Box style={[styles.earlier, { width: `${before}%` }]} />}
      </Box>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  room: { padding: space.md, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  scores: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: { height: space.xs, borderRadius: radius.round, backgroundColor: palette.track, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radius.round, backgroundColor: palette.accent },
  earlier: { position: 'absolute', top: 0, bottom: 0, backgroundColor: palette.card, opacity: 0.55 },
}));
