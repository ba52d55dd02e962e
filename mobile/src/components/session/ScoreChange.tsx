import type { PlannedRoom } from '@hcs/core/planner/overview';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../context/preferences';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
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
    <View
      role="img"
      accessible
      aria-label={t('session.ending.scoreChange', { room: room.name, before, after: score })}
      style={styles.room}
    >
      <View style={styles.line}>
        <Text variant="bodyStrong" style={styles.name}>
          {room.name}
        </Text>
        <View style={styles.scores}>
          {before !== score && (
            <>
              <Text tone="second">{before}</Text>
              <Icon name="arrow-forward" tone="second" size={16} />
            </>
          )}
          <Text variant="subheading" tone="green">
            {score}
          </Text>
        </View>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${score}%` }]} />
        {before < score && <View style={[styles.earlier, { width: `${before}%` }]} />}
      </View>
    </View>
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
