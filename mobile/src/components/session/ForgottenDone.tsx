import { isAllTicked, unfinishedTasks } from '@hcs/core/session/progress';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Shield } from './Shield';

/** Ticking every step and then tapping Finish is an easy slip, which would leave the task due. One at a time, this offers the Done. */
export function ForgottenDone(): ReactElement | null {
  const t = useT();
  const { controls } = useSessionKit();
  const work = useLive(({ session, shelf }) =>
    unfinishedTasks(session)
      .flatMap(({ id }) => shelf.work.get(id) ?? [])
      .find((one) => isAllTicked(session, one)),
  );
  if (!work) return null;
  return (
    <Card padded>
      <Text centred>{t('session.ending.allTicked', { name: work.planned.task.name })}</Text>
      <Button kind="outline" label={t('session.ending.countIt')} onPress={() => controls.done(work)} />
      <Shield />
    </Card>
  );
}
