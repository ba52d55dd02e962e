import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useLive } from '../../context/SessionContext';
import { useSpokenStatus } from '../../hooks/useSpokenStatus';
import { Text } from '../ui/Text';
import { countWords } from './statusWords';

export function ChecklistStatus(): ReactElement {
  const t = useT();
  const count = useLive((live) => countWords(live, t));
  useSpokenStatus(count);
  return (
    <Text role="status" variant="small" tone="second" centred>
      {count}
    </Text>
  );
}
