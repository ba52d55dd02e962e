import type { ReactElement } from 'react';

export function OfflineNotice(): ReactElement | null {
  return null;
}
