import type { ReactElement } from 'react';

export function VacationBanner(): ReactElement | null {
  return null;
}
