import type { ReactElement } from 'react';

export function SessionScreen(): ReactElement | null {
  return null;
}
