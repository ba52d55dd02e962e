import type { ReactElement } from 'react';
import type { PlannedTask } from '@hcs/core/planner/overview';
import type { EnergyChip } from '@hcs/core/planner/agenda';

export function StartBar(_: {
  tasks: readonly PlannedTask[];
  minutes: EnergyChip | null;
}): ReactElement | null {
  return null;
}
