import type { z } from 'zod';
import { customDaysField, minutesField, stepTextField, taskNameField } from '../records/fields';
import type { FieldProblem } from '../records/fields';
import type { Task } from '../records/model';
import { DAYS_PER_UNIT, withoutBlankRows } from './form';
import type { FormStep, TaskForm } from './form';

export interface TaskValues extends Pick<
  Task,
  'name' | 'minutes' | 'energy' | 'frequency' | 'customDays' | 'hazards'
> {
  steps: FormStep[];
}

/** `name`, `minutes`, `every` or a step's id, in the order in which the form shows them. */
export type FormProblems = ReadonlyMap<string, FieldProblem>;

export interface CheckedForm {
  /** Null while there are problems. */
  values: TaskValues | null;
  problems: FormProblems;
}

/** "15", " 15 " and "15,0" are all 15. `Number` alone would also take "1e2", "0x10" and "". */
function wholeNumberIn(typed: string): number {
  const digits = /^[+-]?\d+(?=([.,]0?)?$)/.exec(typed.normalize('NFKC').trim());
  return digits ? Number(digits[0]) : NaN;
}

/** Holds the form to the same field rules as the write path and the server. */
export function checkForm(typed: TaskForm, opened: TaskForm): CheckedForm {
  const form = withoutBlankRows(typed, opened);
  const problems = new Map<string, FieldProblem>();
  const checked = <T>(field: string, rule: z.ZodType<T>, value: T): T => {
    const result = rule.safeParse(value);
    if (result.success) return result.data;
    problems.set(field, result.error.issues[0]?.message as FieldProblem);
    return value;
  };

  const values: TaskValues = {
    name: checked('name', taskNameField, form.name),
    minutes: checked('minutes', minutesField, wholeNumberIn(form.minutes)),
    energy: form.energy,
    frequency: form.frequency,
    customDays:
      form.frequency === 'custom'
        ? checked('every', customDaysField, wholeNumberIn(form.every) * DAYS_PER_UNIT[form.unit])
        : null,
    hazards: form.hazards,
    steps: form.steps.map(({ id, text }) => ({ id, text: checked(id, stepTextField, text) })),
  };
  return { values: problems.size === 0 ? values : null, problems };
}
