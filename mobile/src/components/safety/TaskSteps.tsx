import type { ReactElement } from 'react';
import type { Task } from '@hcs/core/records/model';

export function TaskSteps(_: { task: Task }): ReactElement | null {
  return null;
}
