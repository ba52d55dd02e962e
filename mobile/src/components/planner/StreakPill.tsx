import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useStreak } from '../../hooks/useStreak';
import { Pill } from '../ui/Pill';

export function StreakPill(): ReactElement {
  const t = useT();
  const { current } = useStreak();
  return (
    <Pill
      large
      icon="flame"
      tone={current > 0 ? 'safety' : 'second'}
      label={t('common.streak', { count: current })}
    />
  );
}
