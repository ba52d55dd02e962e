import { placeOf } from '@hcs/core/session/progress';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive } from '../../context/SessionContext';
import { Screen } from '../layout/Screen';
import { Encouragement } from './Encouragement';
import { FocusButtons } from './FocusButtons';
import { FocusTask } from './FocusTask';
import { SessionBar } from './SessionBar';
import { SessionFooter } from './SessionFooter';
import { SkippedOffer } from './SkippedOffer';

export function FocusPage(): ReactElement {
  const t = useT();
  const work = useLive(({ session, shelf }) => shelf.work.get(session.currentId ?? ''));
  const place = useLive(({ session }) => placeOf(session, session.currentId ?? ''));
  const total = useLive(({ session }) => session.queue.length);
  if (!work) return <SkippedOffer />;

  return (
    <Screen
      scrolls={false}
      header={<SessionBar place={t('session.place', { place, total })} withFinish />}
      footer={
        <SessionFooter>
          <Encouragement />
          <FocusButtons work={work} />
        </SessionFooter>
      }
    >
      <FocusTask key={work.planned.task.id} work={work} />
    </Screen>
  );
}
