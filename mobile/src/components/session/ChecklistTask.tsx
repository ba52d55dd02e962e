import { isAllTicked, isDone } from '@hcs/core/session/progress';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { space } from '../../theme/metrics';
import { textScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/themed';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ClashWarning } from './ClashWarning';
import { Note } from './Note';
import { Shield } from './Shield';
import { StepChecks } from './StepChecks';
import { whereAndHowLong } from './statusWords';

/** A task with its steps, which folds to one line once it is done. */
export const ChecklistTask = memo(function ChecklistTask({
  taskId,
  name,
}: {
  taskId: string;
  name: string;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { controls } = useSessionKit();
  const work = useLive(({ shelf }) => shelf.work.get(taskId));
  const open = useLive(({ session }) => !isDone(session, taskId)) && work !== undefined;
  const edited = useLive(({ session }) => session.editedIds.includes(taskId));
  const ready = useLive(({ session }) => work !== undefined && isAllTicked(session, work));

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Box style={!open && styles.folded}>
        <Box style={[styles.head, !open && styles.foldedHead]}>
          {!open && <Icon name="checkmark-circle" tone="green" size={28} />}
          <Box style={styles.words}>
            <Text variant={open ? 'subheading' : 'bodyStrong'} tone={open ? 'text' : 'second'} level={2}>
              {name}
            </Text>
            {open && (
              <Text variant="small" tone="second">
                {whereAndHowLong(work.planned, t)}
              </Text>
            )}
          </Box>
        </Box>
        {open && edited && (
          <Box style={styles.notes}>
            <Note message={t('session.note.edited')} />
          </Box>
        )}
        {open && <ClashWarning work={work} style={styles.notes} />}
        {open && work.steps.length > 0 && (
          <Box style={styles.steps}>
            <StepChecks taskId={taskId} steps={work.steps} />
          </Box>
        )}
        {/* One button for both, so that the keyboard keeps its place when the card folds. */}
        <Button
          kind={open ? (ready ? 'main' : 'outline') : 'plain'}
          label={t(open ? 'session.done' : 'common.undo')}
          accessibilityHint={name}
          onPress={() => (open ? controls.done(work) : controls.undo(taskId))}
          style={open ? styles.done : styles.undo}
        />
        <Shield />
      </Box>
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { marginBottom: space.sm },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  folded: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  foldedHead: { flexGrow: 1, flexBasis: 150 * textScale, flexShrink: 1 },
  words: { flex: 1, minWidth: 0 },
  notes: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  steps: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: palette.divider },
  done: { margin: space.sm },
  undo: { marginRight: space.xs },
}));
