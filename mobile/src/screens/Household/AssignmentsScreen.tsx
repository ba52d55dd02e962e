import type { ReactElement } from 'react';

export function AssignmentsScreen(): ReactElement | null {
  return null;
}
