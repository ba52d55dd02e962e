import type { Work } from '@hcs/core/session/work';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { useFocusOnArrival } from '../../hooks/useFocusOnArrival';
import { useKeptInView } from '../../hooks/useKeptInView';
import { size, space } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Eyebrow } from '../ui/Eyebrow';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';
import { ChangesNote } from './ChangesNote';
import { ClashWarning } from './ClashWarning';
import { whereAndHowLong } from './statusWords';
import { StepChecks } from './StepChecks';
import { StepProgress } from './StepProgress';
import { UndoLast } from './UndoLast';

/** The one task on screen. */
export function FocusTask({ work }: { work: Work }): ReactElement {
  const t = useT();
  const cramped = useCramped();
  const { task } = work.planned;
  const arrival = useFocusOnArrival(task.id);
  const { scrollProps, contentRef, reveal } = useKeptInView(task.id);

  const heading = (
    <Box style={!cramped && styles.pinned}>
      <Box style={styles.over}>
        <Box style={styles.where}>
          <Eyebrow>{whereAndHowLong(work.planned, t)}</Eyebrow>
        </Box>
        <UndoLast />
      </Box>
      <View {...arrival}>
        <Text variant="title" level={1} style={styles.title}>
          {task.name}
        </Text>
      </View>
      <StepProgress work={work} />
    </Box>
  );

  return (
    <>
      {/* The name stays in view, except where large text needs the room for the steps. */}
      {!cramped && heading}
      <ScrollView {...scrollProps}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {cramped && heading}
          {cramped && <ChangesNote />}
          <ClashWarning work={work} />
          {work.steps.length > 0 ? (
            <Card>
              <StepChecks taskId={task.id} steps={work.steps} reveal={reveal} />
            </Card>
          ) : (
            <EmptyState
              icon="hand-left-outline"
              title={t('session.noSteps.title')}
              message={t('session.noSteps.message')}
            />
          )}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: size.gutter, paddingBottom: space.md },
  over: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    marginRight: -space.xs,
    marginBottom: -space.xs,
  },
  where: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  title: { marginBottom: space.sm },
  content: { paddingHorizontal: size.gutter, paddingBottom: space.md, gap: space.sm },
});
