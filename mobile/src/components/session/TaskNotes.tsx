import { describeClash } from '@hcs/core/safety/warnings';
import { clashesAt } from '@hcs/core/session/prompts';
import type { Work } from '@hcs/core/session/work';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { space } from '../../theme/metrics';
import { WarningCard } from '../safety/WarningCard';
import { Note } from './Note';

interface Props {
  work: Work;
  style?: ViewStyle;
}

/** What to know before this task's steps: that it was edited, and what its products must not meet. */
export function TaskNotes({ work, style }: Props): ReactElement | null {
  const t = useT();
  const { controls, safetyText } = useSessionKit();
  const edited = useLive(({ session }) => session.editedIds.includes(work.planned.task.id));
  // Worked out again when another task is begun, done or changed, and not on every tick.
  const stage = useLive(({ session }) => Object.keys(session.ticks).length + session.done.length);
  const queue = useLive(({ session }) => session.queue);
  const warnings = useMemo(() => {
    const { state, findWork } = controls.runner;
    return clashesAt(state.session, work, findWork).map((clash) => describeClash(clash, safetyText));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `stage` and `queue` stand for the session.
  }, [controls, work, safetyText, stage, queue]);

  if (!edited && warnings.length === 0) return null;
  return (
    <View style={[styles.notes, style]}>
      {edited && <Note message={t('session.note.edited')} />}
      {warnings.length > 0 && <WarningCard warnings={warnings} />}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.sm } });
