import type { ReactElement } from 'react';

export function HouseholdScreen(): ReactElement | null {
  return null;
}
