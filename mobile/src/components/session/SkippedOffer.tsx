import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../context/preferences';
import { useLive, useSessionKit } from '../../context/SessionContext';
import { useFocusOnArrival } from '../../hooks/useFocusOnArrival';
import { space } from '../../theme/metrics';
import { PageTitle } from '../layout/PageTitle';
import { Screen } from '../layout/Screen';
import { ScreenList } from '../layout/ScreenList';
import { Button } from '../ui/Button';
import { CardSlice } from '../ui/CardSlice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ChangesNote } from './ChangesNote';
import { SessionBar } from './SessionBar';
import { SessionFooter } from './SessionFooter';
import { tasksDoneWords, whereAndHowLong } from './statusWords';
import { UndoLast } from './UndoLast';

/** The one offer of a second pass, after the last task. */
export function SkippedOffer(): ReactElement {
  const t = useT();
  const arrival = useFocusOnArrival();
  const { controls } = useSessionKit();
  const skippedIds = useLive(({ session }) => session.skippedIds);
  const work = useLive(({ shelf }) => shelf.work);
  const tally = useLive(({ session }) => tasksDoneWords(session, t));
  const skipped = skippedIds.flatMap((id) => work.get(id)?.planned ?? []);

  return (
    <Screen
      scrolls={false}
      header={<SessionBar />}
      footer={
        <SessionFooter>
          <Button
            kind="outline"
            label={t('session.offer.accept')}
            onPress={() => controls.returnToSkipped()}
          />
          <Button label={t('session.finish')} onPress={() => controls.finish()} />
        </SessionFooter>
      }
    >
      <ScreenList
        data={skipped}
        keyExtractor={({ task }) => task.id}
        header={
          <>
            <View {...arrival}>
              <PageTitle eyebrow={tally} title={t('session.offer.title', { count: skipped.length })} />
            </View>
            <Text tone="second" style={styles.message}>
              {t('session.offer.message')}
            </Text>
            <ChangesNote />
          </>
        }
        footer={<UndoLast />}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === skipped.length - 1}>
            <Row icon="time-outline" title={item.task.name} subtitle={whereAndHowLong(item, t)} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: space.xxs } });
