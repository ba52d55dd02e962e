import type { PlannedTask } from '@hcs/core/planner/overview';
import type { Assignment } from '@hcs/core/records/model';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { useMemberName } from '../../hooks/useMemberName';
import { useOpenAssignment } from '../../hooks/useOpenAssignment';
import type { Translate } from '../../locales/types';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { describeDue } from './describe';

function describeHolder({ status }: Assignment, name: string | null, t: Translate): string {
  if (status === 'accepted') return name ? t('due.withMember', { name }) : t('due.withYou');
  return name ? t('due.offeredTo', { name }) : t('due.offeredToYou');
}

export const TaskRow = memo(function TaskRow({ planned }: { planned: PlannedTask }): ReactElement {
  const wording = useWording();
  const navigation = useNavigation();
  const nameOf = useMemberName();
  const today = useBoardState((state) => state.today);
  const { t } = wording;
  const { task, room, state, lastDone } = planned;
  const assignment = useOpenAssignment(task.id);
  const due = describeDue(planned, today, wording);
  const doer = lastDone && state === 'fine' && room.householdId ? nameOf(lastDone.memberId) : null;

  const facts = [
    t('common.minutes', { count: task.minutes }),
    t(`energy.${task.energy}`),
    state !== 'overdue' && due,
    doer ? t('due.doneBy', { name: doer }) : lastDone?.day === today && t('due.doneToday'),
    assignment && describeHolder(assignment, nameOf(assignment.toMember), t),
  ];
  return (
    <Row
      title={task.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      badges={state === 'overdue' && <Pill tone="danger" label={due} />}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
});
