import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import type { Syncer } from '../../sync/syncer';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Problem } from '../ui/Problem';
import { useServerCall } from './useServerCall';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  work: (syncer: Syncer) => Promise<void>;
  onClose: () => void;
}

/** Confirms something that the server must do, and stays open with the reason if it does not. */
export function ServerSheet({ work, confirmLabel, ...sheet }: Props): ReactElement {
  const t = useT();
  const { call, busy, problem } = useServerCall();
  return (
    <ConfirmSheet
      {...sheet}
      confirmLabel={busy ? t('household.waiting') : confirmLabel}
      onConfirm={async () => (await call(work)) && sheet.onClose()}
    >
      {problem ? <Problem>{problem}</Problem> : null}
    </ConfirmSheet>
  );
}
