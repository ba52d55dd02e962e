import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../context/preferences';
import { useLive } from '../../context/SessionContext';
import { useFocusOnArrival } from '../../hooks/useFocusOnArrival';
import { PageTitle } from '../layout/PageTitle';
import { ChangesNote } from './ChangesNote';
import { ProgressSegments } from './ProgressSegments';

export function ChecklistHeading(): ReactElement {
  const t = useT();
  const arrival = useFocusOnArrival();
  const done = useLive(({ session }) => session.done.length);
  const total = useLive(({ session }) => session.queue.length);
  return (
    <>
      <View {...arrival}>
        <PageTitle eyebrow={t('common.tasks', { count: total })} title={t('session.title')} />
      </View>
      <ProgressSegments count={done} total={total} />
      <ChangesNote />
    </>
  );
}
