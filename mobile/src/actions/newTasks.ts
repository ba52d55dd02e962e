import type { Task } from '@hcs/core/records/model';
import type { Template } from '@hcs/core/templates/template';
import type { Board } from '../storage/board';
import type { Draft } from '../storage/draft';

export interface NewTask extends Pick<
  Task,
  'roomId' | 'name' | 'minutes' | 'energy' | 'frequency' | 'customDays' | 'templateId' | 'hazards'
> {
  steps: readonly string[];
}

/** Puts a task and its first steps in the draft, and returns its id. */
export function putNewTask(draft: Draft, { steps, ...fields }: NewTask): string {
  const id = draft.newId();
  const origin = fields.templateId ? 'template' : 'user';
  const firstSteps = fields.templateId ? [] : [...steps];
  draft.put({ ...fields, type: 'task', id, createdOn: draft.today, generation: 0, firstSteps });
  steps.forEach((text, order) =>
    draft.put({
      type: 'step',
      id: draft.newId(),
      taskId: id,
      text,
      order,
      locked: false,
      origin,
      generation: 0,
    }),
  );
  return id;
}

export interface PickedTemplate {
  roomId: string;
  template: Template;
}

/** A template that the room already has is passed over, so a double tap adds it once. */
export function addFromTemplates(board: Board, picks: readonly PickedTemplate[]): Promise<void> {
  return board.write((draft) => {
    const present = new Set(
      [...draft.board.tasks.values()].map((task) => `${task.roomId} ${task.templateId}`),
    );
    for (const { roomId, template } of picks) {
      if (present.has(`${roomId} ${template.id}`)) continue;
      const { id, name, minutes, energy, frequency, hazards, steps } = template;
      putNewTask(draft, {
        roomId,
        name,
        minutes,
        energy,
        frequency,
        customDays: null,
        templateId: id,
        hazards,
        steps,
      });
    }
  });
}

/** Takes back a suggestion that was just picked. */
export function dropTemplate(board: Board, { roomId, template }: PickedTemplate): Promise<void> {
  return board.write((draft) => {
    for (const task of draft.board.tasks.values()) {
      if (task.roomId === roomId && task.templateId === template.id) draft.remove(task);
    }
  });
}
