import type { ReactElement } from 'react';

export function PlanNoticeCard(): ReactElement | null {
  return null;
}
