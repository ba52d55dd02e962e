import type { ReactElement } from 'react';

export function BillingService(): ReactElement | null {
  return null;
}
