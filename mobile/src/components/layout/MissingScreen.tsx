import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

/** Stands in for the page of a room or task that has been deleted. */
export function MissingScreen(): ReactElement {
  const t = useT();
  return (
    <Screen header={<TopBar />}>
      <EmptyState
        level={1}
        icon="trash-outline"
        title={t('trouble.missing.title')}
        message={t('trouble.missing.message')}
      />
    </Screen>
  );
}
