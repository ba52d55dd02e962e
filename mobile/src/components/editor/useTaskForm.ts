import { checkForm } from '@hcs/core/editor/checkForm';
import type { TaskValues } from '@hcs/core/editor/checkForm';
import { hasEdits } from '@hcs/core/editor/form';
import type { FormStep, TaskForm } from '@hcs/core/editor/form';
import { useCallback, useState } from 'react';
import type { RefCallback } from 'react';
import type { TextInput } from 'react-native';
import { useT } from '../../context/preferences';

export interface TaskFormState {
  form: TaskForm;
  edited: boolean;
  change: (changes: Partial<TaskForm>) => void;
  changeSteps: (update: (steps: readonly FormStep[]) => FormStep[]) => void;
  /** The message to show beside a field, whose limit is `most`. */
  problemOf: (field: string, most: number) => string | null;
  inputRef: (field: string) => RefCallback<TextInput>;
  /** The values to save, or null after showing the problems and going to the first. */
  submit: () => TaskValues | null;
}

export function useTaskForm(opened: TaskForm): TaskFormState {
  const t = useT();
  const [form, setForm] = useState(opened);
  const [submitted, setSubmitted] = useState(false);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const { values, problems } = checkForm(form, opened);

  return {
    form,
    edited: hasEdits(form, opened),
    change: (changes) => setForm((current) => ({ ...current, ...changes })),
    changeSteps: useCallback(
      (update) => setForm((current) => ({ ...current, steps: update(current.steps) })),
      [],
    ),
    problemOf: (field, most) => {
      const problem = problems.get(field);
      // An empty field is no mistake while it is being retyped, but more typing never mends one that is too long.
      return problem && (submitted || problem === 'tooLong') ? t(`fieldProblem.${problem}`, { most }) : null;
    },
    inputRef: useCallback((field) => (input) => void inputs.set(field, input), [inputs]),
    submit: () => {
      setSubmitted(true);
      const [first] = problems.keys();
      if (first) inputs.get(first)?.focus();
      return values;
    },
  };
}
