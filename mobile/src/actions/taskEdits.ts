import type { TaskValues } from '@hcs/core/editor/checkForm';
import { editedSteps, editedTask } from '@hcs/core/editor/edits';
import type { TaskWithSteps } from '@hcs/core/editor/edits';
import { formStepsOf } from '@hcs/core/editor/form';
import type { FormStep } from '@hcs/core/editor/form';
import { resetTask } from '@hcs/core/editor/reset';
import type { Task } from '@hcs/core/records/model';
import type { Board } from '../storage/board';
import type { Draft } from '../storage/draft';
import { WriteRefused } from '../storage/failures';
import { putNewTask } from './newTasks';

/** A task as the editor first showed it. Saving writes only what differs from this. */
export interface OpenedTask {
  task: Task;
  steps: readonly FormStep[];
}

async function currentCopy(draft: Draft, taskId: string): Promise<TaskWithSteps> {
  const task = draft.board.tasks.get(taskId);
  if (!task) throw new WriteRefused('gone');
  return { task, steps: (await draft.read.steps([task])).get(taskId) ?? [] };
}

export function createTask(board: Board, roomId: string, { steps, ...fields }: TaskValues): Promise<string> {
  return board.write((draft) =>
    putNewTask(draft, { ...fields, roomId, templateId: null, steps: steps.map(({ text }) => text) }),
  );
}

export function saveTask(board: Board, opened: OpenedTask, values: TaskValues): Promise<void> {
  return board.write(async (draft) => {
    const current = await currentCopy(draft, opened.task.id);
    const task = editedTask(opened.task, values, current.task);
    if (task) draft.put(task);
    const { put, remove } = editedSteps(opened.steps, values.steps, current, draft.newId);
    for (const step of remove) draft.remove(step);
    for (const step of put) draft.put(step);
  });
}

/** Returns the steps that the task now has. */
export function resetSteps(board: Board, taskId: string, originals: readonly string[]): Promise<FormStep[]> {
  return board.write(async (draft) => {
    const current = await currentCopy(draft, taskId);
    const { task, steps } = resetTask(current.task, originals, draft.now);
    draft.put(task);
    for (const step of current.steps) draft.remove(step);
    for (const step of steps) draft.put(step);
    return formStepsOf(steps);
  });
}

export function deleteTask(board: Board, taskId: string): Promise<void> {
  return board.write((draft) => draft.remove({ type: 'task', id: taskId }));
}
