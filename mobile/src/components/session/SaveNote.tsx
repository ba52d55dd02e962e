import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { reasonOfFailedWrite } from '../../storage/failures';
import { Card } from '../ui/Card';
import { Button } from '../ui/Button';
import { Problem } from '../ui/Problem';

/** Shows nothing until a save fails, and then stays until one succeeds. */
export function SaveNote(): ReactElement | null {
  const t = useT();
  const { controls } = useSessionKit();
  const failure = useLive((live) => live.failure);
  if (!failure) return null;

  const cause = reasonOfFailedWrite(failure) === 'storageFull' ? `${t('session.note.storageFull')} ` : '';
  return (
    <Card padded>
      <Problem>{cause + t('session.note.unsaved')}</Problem>
      <Button kind="plain" label={t('common.retry')} onPress={() => void controls.runner.save()} />
    </Card>
  );
}
