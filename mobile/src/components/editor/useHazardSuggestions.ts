import type { TaskForm } from '@hcs/core/editor/form';
import type { HazardId } from '@hcs/core/safety/hazards';
import { suggestHazards } from '@hcs/core/safety/suggestions';
import { useState } from 'react';

export interface HazardSuggestions {
  /** From what was typed since the editor opened, so that a task is not questioned again at every visit. */
  fresh: HazardId[];
  /** From the whole task. */
  findAll: () => HazardId[];
  dismiss: () => void;
}

function linesOf({ name, steps }: TaskForm): string[] {
  return [name, ...steps.map(({ text }) => text)];
}

export function useHazardSuggestions(form: TaskForm, opened: TaskForm): HazardSuggestions {
  const [dismissed, setDismissed] = useState<readonly HazardId[]>([]);
  const old = new Set(linesOf(opened));
  const typed = linesOf(form).filter((line) => !old.has(line));
  const fresh = suggestHazards(typed, form.hazards).filter((hazard) => !dismissed.includes(hazard));
  return {
    fresh,
    findAll: () => suggestHazards(linesOf(form), form.hazards),
    dismiss: () => setDismissed([...dismissed, ...fresh]),
  };
}
