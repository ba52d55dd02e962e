import type { Assignment } from '@hcs/core/records/model';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { markOutcomesSeen, ownAssignments } from '../../actions/assignments';
import { AssignmentCard } from '../../components/household/AssignmentCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TopBar } from '../../components/layout/TopBar';
import { EmptyState } from '../../components/ui/EmptyState';
import { Box } from '../../components/ui/hosts';
import { Section } from '../../components/ui/Section';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { reportFailedWrite } from '../../context/toasts';
import { useMemberName } from '../../hooks/useMemberName';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { Reader } from '../../storage/reader';
import { space } from '../../theme/metrics';

export function AssignmentsScreen({ navigation }: ScreenProps<'Assignments'>): ReactElement {
  const t = useT();
  const board = useBoard();
  const nameOf = useMemberName();
  const focused = useIsFocused();
  const me = useBoardState((state) => state.docs.memberId);
  const tasks = useBoardState((state) => state.overview.tasks);
  const unseen = useBoardState((state) => state.docs.unseenOutcomes?.length);
  const query = useCallback((reader: Reader) => ownAssignments(reader, me), [me]);
  const assignments = useRecords('assignment', query)?.filter(({ taskId }) => tasks.has(taskId));

  useEffect(() => {
    if (focused && unseen) markOutcomesSeen(board).catch(reportFailedWrite);
  }, [board, focused, unseen]);

  const renderItem = ({ item, index }: { item: Assignment; index: number }): ReactElement | null => {
    const planned = tasks.get(item.taskId);
    if (!planned) return null;
    const incoming = item.toMember === me;
    const above = assignments?.[index - 1];
    const name = nameOf(incoming ? item.fromMember : item.toMember);
    const other = name && t(incoming ? 'assignments.from' : 'assignments.to', { name });
    return (
      <Box style={styles.item}>
        {(!above || (above.toMember === me) !== incoming) && (
          <Box style={above && styles.nextGroup}>
            <Section title={t(incoming ? 'assignments.incoming' : 'assignments.outgoing')} />
          </Box>
        )}
        <AssignmentCard
          assignment={item}
          title={planned.task.name}
          subtitle={[planned.room.name, other].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('TaskDetail', { taskId: item.taskId })}
        />
      </Box>
    );
  };

  return (
    <Screen scrolls={false} header={<TopBar title={t('assignments.title')} />}>
      <ScreenList
        data={assignments}
        renderItem={renderItem}
        ListEmptyComponent={
          assignments && (
            <EmptyState
              icon="swap-horizontal-outline"
              title={t('assignments.empty.title')}
              message={t('assignments.empty.message')}
              action={{
                label: t('assignments.empty.action'),
                run: () => navigation.popTo('Tabs', { screen: 'Rooms' }),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.xs, marginBottom: space.sm },
  nextGroup: { marginTop: space.sm },
});
