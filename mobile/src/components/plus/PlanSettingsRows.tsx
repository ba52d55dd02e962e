import type { ReactElement } from 'react';

export function PlanSettingsRows(): ReactElement | null {
  return null;
}
