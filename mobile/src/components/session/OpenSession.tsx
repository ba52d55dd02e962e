import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '../../context/SessionContext';
import type { SessionKit } from '../../context/SessionContext';
import { useSessionLife } from '../../hooks/useSessionLife';
import { EndingPage } from './EndingPage';
import { WorkPages } from './WorkPages';

export function OpenSession({ controls, lines, safetyText }: SessionKit): ReactElement {
  const kit = useMemo(() => ({ controls, lines, safetyText }), [controls, lines, safetyText]);
  const ending = useStore(controls.runner.store, (live) => live.ending);
  useSessionLife(controls);
  return (
    <SessionContext value={kit}>{ending ? <EndingPage ending={ending} /> : <WorkPages />}</SessionContext>
  );
}
