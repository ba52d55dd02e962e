import type { QueuedTask } from '@hcs/core/session/model';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { Screen } from '../layout/Screen';
import { ScreenList } from '../layout/ScreenList';
import { Button } from '../ui/Button';
import { ChecklistHeading } from './ChecklistHeading';
import { ChecklistStatus } from './ChecklistStatus';
import { ChecklistTask } from './ChecklistTask';
import { SessionBar } from './SessionBar';
import { SessionFooter } from './SessionFooter';

function renderTask({ item }: { item: QueuedTask }): ReactElement {
  return <ChecklistTask taskId={item.id} name={item.name} />;
}

export function ChecklistPage(): ReactElement {
  const t = useT();
  const { controls } = useSessionKit();
  const queue = useLive(({ session }) => session.queue);
  const allDone = useLive(({ session }) => session.done.length === session.queue.length);
  return (
    <Screen
      scrolls={false}
      header={<SessionBar />}
      footer={
        <SessionFooter>
          <ChecklistStatus />
          <Button
            kind={allDone ? 'main' : 'outline'}
            label={t('session.finish')}
            onPress={() => controls.finish()}
          />
        </SessionFooter>
      }
    >
      <ScreenList
        data={queue}
        renderItem={renderTask}
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        header={<ChecklistHeading />}
      />
    </Screen>
  );
}
