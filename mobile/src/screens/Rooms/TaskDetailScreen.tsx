import type { ReactElement } from 'react';
import { AssignSection } from '../../components/household/AssignSection';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { CompletionActions } from '../../components/planner/CompletionActions';
import { ReadOnlyNote } from '../../components/planner/ReadOnlyNote';
import { TaskFacts } from '../../components/planner/TaskFacts';
import { TaskSteps } from '../../components/safety/TaskSteps';
import { StartTaskButton } from '../../components/session/StartTaskButton';
import { Button } from '../../components/ui/Button';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import type { ScreenProps } from '../../navigation/routes';

export function TaskDetailScreen({ route, navigation }: ScreenProps<'TaskDetail'>): ReactElement {
  const t = useT();
  const { taskId } = route.params;
  const planned = useBoardState((state) => state.overview.tasks.get(taskId));
  if (!planned) return <MissingScreen />;

  const { task, room, readOnly } = planned;
  const edit = (
    <Button
      kind="plain"
      label={t('taskDetail.edit')}
      onPress={() => navigation.navigate('TaskEditor', { roomId: room.id, taskId })}
    />
  );
  const eyebrow = [room.name, t('common.minutes', { count: task.minutes }), t(`energy.${task.energy}`)].join(
    ' · ',
  );

  return (
    <Screen
      header={<TopBar action={!readOnly && edit} />}
      footer={!readOnly && <StartTaskButton planned={planned} />}
    >
      <PageTitle eyebrow={eyebrow} title={task.name} />
      {readOnly && <ReadOnlyNote />}
      <TaskFacts planned={planned} />
      {!readOnly && <CompletionActions planned={planned} />}
      <AssignSection planned={planned} />
      <TaskSteps task={task} />
    </Screen>
  );
}
