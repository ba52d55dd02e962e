import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive } from '../../context/SessionContext';
import { useCramped } from '../../hooks/useCramped';
import { Text } from '../ui/Text';
import { placeWords } from './statusWords';

export function TaskPlace(): ReactElement {
  const t = useT();
  const cramped = useCramped();
  const place = useLive(({ session }) => placeWords(session, t));
  return (
    <Text variant={cramped ? 'captionStrong' : 'smallStrong'} tone="second">
      {place}
    </Text>
  );
}
