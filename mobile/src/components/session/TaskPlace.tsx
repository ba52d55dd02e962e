import { placeOf } from '@hcs/core/session/progress';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive } from '../../context/SessionContext';
import { useCramped } from '../../hooks/useCramped';
import { Text } from '../ui/Text';

/** "Task 2 of 3". */
export function TaskPlace(): ReactElement {
  const t = useT();
  const cramped = useCramped();
  const place = useLive(({ session }) => placeOf(session, session.currentId ?? ''));
  const total = useLive(({ session }) => session.queue.length);
  return (
    <Text variant={cramped ? 'captionStrong' : 'smallStrong'} tone="second">
      {t('session.place', { place, total })}
    </Text>
  );
}
