import { nearestFrequency } from '@hcs/core/planner/intervals';
import type { PlannedTask } from '@hcs/core/planner/overview';
import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { useMemberName } from '../../hooks/useMemberName';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { describeDay, describeDue, describeFrequency } from './describe';

export function TaskFacts({ planned }: { planned: PlannedTask }): ReactElement {
  const wording = useWording();
  const nameOf = useMemberName();
  const today = useBoardState((state) => state.today);
  const { t } = wording;
  const { task, room, state, dueAt, lastDone, interval } = planned;

  const fellBack = task.frequency === 'custom' && interval !== task.customDays;
  const fallback =
    fellBack && t('taskDetail.fallback', { fallback: t(`frequency.${nearestFrequency(interval)}`) });
  const doer = lastDone && room.householdId && nameOf(lastDone.memberId);
  const done = [lastDone ? describeDay(lastDone.day, today, wording) : t('taskDetail.never'), doer];
  const flagged = state === 'overdue' || state === 'paused';

  return (
    <Card>
      <Row
        icon="calendar-outline"
        title={t('taskDetail.due')}
        subtitle={describeDay(dueAt, today, wording)}
        badges={
          flagged && (
            <Pill
              tone={state === 'overdue' ? 'danger' : 'second'}
              label={describeDue(planned, today, wording)}
            />
          )
        }
      />
      <Row
        icon="repeat-outline"
        title={t('taskDetail.repeats')}
        subtitle={[describeFrequency(task, t), fallback].filter(Boolean).join(' · ')}
      />
      <Row
        icon="checkmark-done-outline"
        title={t('taskDetail.lastDone')}
        subtitle={done.filter(Boolean).join(' · ')}
      />
    </Card>
  );
}
