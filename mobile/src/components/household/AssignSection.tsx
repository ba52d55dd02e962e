import type { PlannedTask } from '@hcs/core/planner/overview';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { assignTask } from '../../actions/assignments';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { useMemberName } from '../../hooks/useMemberName';
import { useOpenAssignment } from '../../hooks/useOpenAssignment';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { AssignmentCard } from './AssignmentCard';
import { Initial } from './Initial';

export function AssignSection({ planned }: { planned: PlannedTask }): ReactElement | null {
  const t = useT();
  const board = useBoard();
  const nameOf = useMemberName();
  const { run } = useAction();
  const members = useBoardState((state) => state.docs.household?.members);
  const open = useOpenAssignment(planned.task.id);
  const [choosing, setChoosing] = useState(false);
  if (!members || !planned.room.householdId) return null;

  if (open) {
    const asker = nameOf(open.fromMember);
    return (
      <Section title={t('assignments.assignedTo')}>
        <AssignmentCard
          assignment={open}
          icon="person-outline"
          title={nameOf(open.toMember) ?? t('common.you')}
          subtitle={asker ? t('assignments.from', { name: asker }) : undefined}
        />
      </Section>
    );
  }
  if (planned.readOnly) return null;

  const close = (): void => setChoosing(false);
  const assign = async (memberId: string): Promise<void> => {
    if (await run(() => assignTask(board, planned.task.id, memberId))) close();
  };

  return (
    <>
      <Card>
        <Row
          icon="person-add-outline"
          title={t('assignments.assign')}
          subtitle={t('assignments.assignHint')}
          onPress={() => setChoosing(true)}
        />
      </Card>
      {choosing && (
        <Sheet
          title={t('assignments.choose')}
          message={planned.task.name}
          onClose={close}
          footer={<Button kind="outline" label={t('common.cancel')} onPress={close} />}
        >
          <Card>
            {members.map(({ id, displayName }) => (
              <Row
                key={id}
                leading={<Initial name={displayName} />}
                title={nameOf(id) ?? t('assignments.myself')}
                onPress={() => assign(id)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
