import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useSpokenStatus } from '../../hooks/useSpokenStatus';
import { Text } from '../ui/Text';
import { countWords, useSeen } from './statusWords';

export function ChecklistStatus(): ReactElement {
  const t = useT();
  const count = countWords(useSeen(), t);
  useSpokenStatus(count);
  return (
    <Text role="status" variant="small" tone="second" centred>
      {count}
    </Text>
  );
}
