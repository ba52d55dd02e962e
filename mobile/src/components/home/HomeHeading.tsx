import { memo } from 'react';
import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { PageTitle } from '../layout/PageTitle';
import { StreakPill } from '../planner/StreakPill';

export const HomeHeading = memo(function HomeHeading(): ReactElement {
  const { t, formatDay } = useWording();
  const today = useBoardState((state) => state.today);
  return <PageTitle tab eyebrow={formatDay(today, 'long')} title={t('home.title')} aside={<StreakPill />} />;
});
