import { lineFor } from '@hcs/core/session/moments';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveSession } from '../../actions/session/runner';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { useFocusOnArrival } from '../../hooks/useFocusOnArrival';
import { useStreak } from '../../hooks/useStreak';
import { size, space } from '../../theme/metrics';
import { StreakPill } from '../planner/StreakPill';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { IconTile } from '../ui/IconTile';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ChangesNote } from './ChangesNote';
import { EndingFigures } from './EndingFigures';
import { ForgottenDone } from './ForgottenDone';
import { Note } from './Note';
import { ScoreChange } from './ScoreChange';

/** The same page whether the list was finished or not: it counts what was done, and never what was left. */
export function EndingSummary({ ending }: { ending: NonNullable<LiveSession['ending']> }): ReactElement {
  const t = useT();
  const arrival = useFocusOnArrival();
  const { lines } = useSessionKit();
  const session = useLive((live) => live.session);
  const overview = useBoardState((state) => state.overview);
  const streak = useStreak().current;
  const cleanedIds = new Set(session.done.map(({ taskId }) => overview.tasks.get(taskId)?.room.id));
  const cleaned = overview.rooms.filter(({ room }) => cleanedIds.has(room.id));

  return (
    <Box style={styles.summary}>
      <Box style={[styles.top, session.done.length === 0 && styles.alone]}>
        <IconTile name={session.done.length > 0 ? 'sparkles' : 'leaf'} large />
        <View role="status" {...arrival}>
          <Text variant="title" level={1} centred>
            {lineFor(lines, ending.cue)}
          </Text>
        </View>
        <Box style={styles.streak}>{streak > 0 && <StreakPill />}</Box>
      </Box>
      {ending.abandoned ? <Note message={t('session.note.abandoned')} /> : <ForgottenDone />}
      <ChangesNote />
      <EndingFigures session={session} />
      {cleaned.length > 0 && (
        <Section title={t('session.ending.scores')}>
          <Card>
            {cleaned.map((planned) => (
              <ScoreChange
                key={planned.room.id}
                planned={planned}
                before={session.scoresBefore[planned.room.id] ?? planned.score}
              />
            ))}
          </Card>
        </Section>
      )}
      {session.done.length > 0 && <Section title={t('session.ending.done')} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  top: { alignItems: 'center', gap: space.sm, paddingTop: space.xl },
  alone: { paddingTop: '25%' },
  // The streak arrives with the save, a moment after the page.
  streak: { minHeight: size.tile, maxWidth: '100%' },
});
