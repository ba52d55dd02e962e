import type { Assignment } from '@hcs/core/records/model';
import { useBoardState } from '../context/BoardContext';

/** A task's pending or accepted assignment. It has at most one. */
export function useOpenAssignment(taskId: string): Assignment | undefined {
  const open = useBoardState((state) => state.openAssignments);
  return [...open.values()].find((assignment) => assignment.taskId === taskId);
}
