import type { ReactElement } from 'react';

export function ResumeCard(): ReactElement | null {
  return null;
}
