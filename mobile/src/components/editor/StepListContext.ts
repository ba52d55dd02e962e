import { createContext } from 'react';
import type { TaskFormState } from './useTaskForm';

export interface StepList {
  state: TaskFormState;
  /** The row that was just added, which takes the focus. */
  newestId: string | null;
  addStep: () => void;
  openMenu: (id: string) => void;
}

/** Rows read from here, because the sortable list hands on props a render late, which would move the caret. */
export const StepListContext = createContext<StepList | null>(null);
