import type { FormStep } from '@hcs/core/editor/form';
import type { Task } from '@hcs/core/records/model';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { deleteTask, resetSteps } from '../../actions/taskEdits';
import { useBoard } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { ResetSheet } from './ResetSheet';

interface Props {
  task: Task;
  steps: readonly FormStep[];
  onReset: (steps: FormStep[]) => void;
  onDeleted: () => void;
}

/** Reset steps and Delete task. Each asks first and then takes effect at once, without Save. */
export function SavedTaskActions({ task, steps, onReset, onDeleted }: Props): ReactElement {
  const t = useT();
  const board = useBoard();
  const { run } = useAction();
  const [asking, setAsking] = useState<'reset' | 'delete' | null>(null);
  const close = (): void => setAsking(null);

  const reset = (originals: readonly string[]): void =>
    void run(async () => {
      onReset(await resetSteps(board, task.id, originals));
      close();
    });
  const remove = (): void =>
    void run(async () => {
      await deleteTask(board, task.id);
      close();
      onDeleted();
    });

  return (
    <>
      <Button
        kind="outline"
        icon="refresh"
        label={t('resetSteps.action')}
        onPress={() => setAsking('reset')}
      />
      <Card>
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('editor.deleteTask')}
          trailing={null}
          onPress={() => setAsking('delete')}
        />
      </Card>
      {asking === 'reset' && <ResetSheet task={task} steps={steps} onConfirm={reset} onClose={close} />}
      {asking === 'delete' && (
        <ConfirmSheet
          destructive
          title={t('editor.deleteTitle', { name: task.name })}
          message={t('editor.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
