import type { Room } from '@hcs/core/records/model';
import { loadTemplates } from '@hcs/core/templates/catalogue';
import { useState } from 'react';
import { addFromTemplates, dropTemplate } from '../../actions/newTasks';
import type { PickedTemplate } from '../../actions/newTasks';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { reportFailedWrite } from '../../context/toasts';
import { useLoaded } from '../../hooks/useLoaded';

export interface Suggestion extends PickedTemplate {
  added: boolean;
}

export interface Suggestions {
  /** Undefined while the templates load. */
  offered: Suggestion[] | undefined;
  toggle: (suggestion: Suggestion) => void;
  add: (suggestions: readonly Suggestion[]) => void;
}

/** Templates that the rooms had on arrival are left out, so unticking can never delete a task that has a history. */
export function useSuggestions(rooms: readonly Room[]): Suggestions {
  const board = useBoard();
  const templates = useLoaded(
    loadTemplates,
    useWording((wording) => wording.language),
  );
  const tasks = useBoardState((state) => state.tasks);
  const present = new Set([...tasks.values()].map((task) => `${task.roomId} ${task.templateId}`));
  const [onArrival] = useState(present);

  const offered =
    templates &&
    rooms.flatMap(({ id: roomId, kind }) =>
      templates
        .filter((template) => template.roomKind === kind && !onArrival.has(`${roomId} ${template.id}`))
        .map((template) => ({ roomId, template, added: present.has(`${roomId} ${template.id}`) })),
    );
  const add = (suggestions: readonly Suggestion[]): void =>
    void addFromTemplates(board, suggestions).catch(reportFailedWrite);
  const toggle = (suggestion: Suggestion): void => {
    if (suggestion.added) dropTemplate(board, suggestion).catch(reportFailedWrite);
    else add([suggestion]);
  };
  return { offered, toggle, add };
}
