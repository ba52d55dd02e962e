import { placeOf } from '@hcs/core/session/progress';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive } from '../../context/SessionContext';
import { useCramped } from '../../hooks/useCramped';
import { Screen } from '../layout/Screen';
import { ChangesNote } from './ChangesNote';
import { Encouragement } from './Encouragement';
import { FocusButtons } from './FocusButtons';
import { FocusTask } from './FocusTask';
import { SessionBar } from './SessionBar';
import { SessionFooter } from './SessionFooter';
import { SkippedOffer } from './SkippedOffer';

export function FocusPage(): ReactElement {
  const t = useT();
  const cramped = useCramped();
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
          {/* Down here a note pushes no step from under a finger. Large text leaves no room, so it scrolls. */}
          {!cramped && <ChangesNote />}
          <Encouragement />
          <FocusButtons work={work} />
        </SessionFooter>
      }
    >
      <FocusTask key={work.planned.task.id} work={work} />
    </Screen>
  );
}
