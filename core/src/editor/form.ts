import { LIMITS } from '../records/limits';
import type { Energy, Frequency, Task } from '../records/model';

export const DAYS_PER_UNIT = { days: 1, weeks: 7 } as const;
export type IntervalUnit = keyof typeof DAYS_PER_UNIT;

export interface FormStep {
  id: string;
  text: string;
}

/** The Task Editor's fields as typed. Locked steps are not here, so no edit can reach them. */
export interface TaskForm {
  name: string;
  minutes: string;
  energy: Energy;
  frequency: Frequency;
  every: string;
  unit: IntervalUnit;
  hazards: string[];
  steps: FormStep[];
}

export const BLANK_FORM: TaskForm = {
  name: '',
  minutes: '15',
  energy: 'medium',
  frequency: 'weekly',
  every: '3',
  unit: 'days',
  hazards: [],
  steps: [],
};

export function formStepsOf(steps: readonly FormStep[]): FormStep[] {
  return steps.map(({ id, text }) => ({ id, text }));
}

export function formOf(task: Task, steps: readonly FormStep[]): TaskForm {
  const { name, minutes, energy, frequency, customDays, hazards } = task;
  const unit = customDays !== null && customDays % DAYS_PER_UNIT.weeks === 0 ? 'weeks' : 'days';
  const every = customDays === null ? BLANK_FORM.every : String(customDays / DAYS_PER_UNIT[unit]);
  return {
    name,
    minutes: String(minutes),
    energy,
    frequency,
    every,
    unit,
    hazards,
    steps: formStepsOf(steps),
  };
}

export function longestInterval(unit: IntervalUnit): number {
  return Math.floor(LIMITS.customDays / DAYS_PER_UNIT[unit]);
}

/** A row that was added and never written in is not a step. */
export function withoutBlankRows(form: TaskForm, opened: TaskForm): TaskForm {
  const saved = new Set(opened.steps.map(({ id }) => id));
  return { ...form, steps: form.steps.filter(({ id, text }) => saved.has(id) || text.trim() !== '') };
}

export function hasEdits(form: TaskForm, opened: TaskForm): boolean {
  const meaningOf = (typed: TaskForm): string =>
    JSON.stringify(typed.frequency === 'custom' ? typed : { ...typed, every: '', unit: '' });
  return meaningOf(withoutBlankRows(form, opened)) !== meaningOf(opened);
}

/** A place beyond either end means that end. */
export function moveStep(steps: readonly FormStep[], id: string, to: number): FormStep[] {
  const others = steps.filter((step) => step.id !== id);
  others.splice(Math.max(0, to), 0, ...steps.filter((step) => step.id === id));
  return others;
}
