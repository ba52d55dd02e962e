import type { ReactElement } from 'react';

export function SyncService(): ReactElement | null {
  return null;
}
