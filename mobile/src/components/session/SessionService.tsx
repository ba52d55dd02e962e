import type { ReactElement } from 'react';

export function SessionService(): ReactElement | null {
  return null;
}
