import type { ReactElement } from 'react';

export function TaskEditorScreen(): ReactElement | null {
  return null;
}
