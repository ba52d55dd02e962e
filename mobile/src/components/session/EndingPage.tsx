import type { ReactElement } from 'react';
import type { LiveSession } from '../../actions/session/runner';
import { useT } from '../../context/preferences';
import { useLive } from '../../context/SessionContext';
import { useGoHome } from '../../navigation/useGoHome';
import { Screen } from '../layout/Screen';
import { ScreenList } from '../layout/ScreenList';
import { Button } from '../ui/Button';
import { CardSlice } from '../ui/CardSlice';
import { Row } from '../ui/Row';
import { EndingSummary } from './EndingSummary';
import { SessionFooter } from './SessionFooter';
import { UndoLast } from './UndoLast';

export function EndingPage({ ending }: { ending: NonNullable<LiveSession['ending']> }): ReactElement {
  const t = useT();
  const goHome = useGoHome();
  const done = useLive(({ session }) => session.done);
  return (
    <Screen
      scrolls={false}
      footer={
        <SessionFooter>
          {!ending.abandoned && <UndoLast />}
          <Button label={t('session.ending.home')} onPress={goHome} />
        </SessionFooter>
      }
    >
      <ScreenList
        data={done}
        keyExtractor={({ completionId }) => completionId}
        initialNumToRender={3}
        header={<EndingSummary ending={ending} />}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === done.length - 1}>
            <Row icon="checkmark" title={item.name} subtitle={item.roomName} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
