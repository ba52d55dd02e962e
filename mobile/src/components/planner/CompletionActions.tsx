import type { PlannedTask } from '@hcs/core/planner/overview';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { mayUndo, undoCompletion } from '../../actions/completions';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { showToast } from '../../context/toasts';
import { useAction } from '../../hooks/useAction';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { DoneEarlierSheet } from './DoneEarlierSheet';

/** The second half of a double tap would otherwise undo the completion before this one as well. */
const DOUBLE_TAP_MS = 600;

export function CompletionActions({
  planned: { task, room, lastDone },
}: {
  planned: PlannedTask;
}): ReactElement {
  const t = useT();
  const board = useBoard();
  const { run } = useAction();
  const me = useBoardState((state) => state.docs.memberId);
  const [pickingDay, setPickingDay] = useState(false);
  const lastUndo = useRef(-Infinity);

  const undo = async (completionId: string): Promise<void> => {
    if (performance.now() - lastUndo.current < DOUBLE_TAP_MS) return;
    lastUndo.current = performance.now();
    await undoCompletion(board, completionId);
    showToast({ message: t('taskDetail.undone') });
  };

  return (
    <>
      <Card>
        <Row icon="time-outline" title={t('taskDetail.doneEarlier')} onPress={() => setPickingDay(true)} />
        {lastDone && mayUndo(lastDone, room, me) && (
          <Row
            icon="arrow-undo-outline"
            title={t('taskDetail.undo')}
            trailing={null}
            onPress={() => run(() => undo(lastDone.id))}
          />
        )}
      </Card>
      {pickingDay && <DoneEarlierSheet task={task} onClose={() => setPickingDay(false)} />}
    </>
  );
}
