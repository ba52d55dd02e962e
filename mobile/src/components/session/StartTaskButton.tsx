import type { ReactElement } from 'react';
import type { PlannedTask } from '@hcs/core/planner/overview';

export function StartTaskButton(_: { planned: PlannedTask }): ReactElement | null {
  return null;
}
