import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useWording } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { useEndVacation } from './useEndVacation';

export function VacationBanner(): ReactElement | null {
  const { t, formatDay } = useWording();
  const cramped = useCramped();
  const end = useEndVacation();
  const vacation = useBoardState((state) => state.docs.vacation);
  const inHousehold = useBoardState((state) => state.docs.household !== null);
  if (!vacation) return null;

  const day = formatDay(vacation.from);
  const button = (
    <Button kind="plain" label={t('vacation.endShort')} aria-label={t('vacation.end')} onPress={end} />
  );
  return (
    <Card>
      <Row
        icon="airplane"
        title={t('vacation.on')}
        subtitle={t(
          inHousehold && vacation.away === 'onlyMe' ? 'vacation.privatePausedSince' : 'vacation.pausedSince',
          {
            day,
          },
        )}
        trailing={cramped ? null : button}
      />
      {cramped && button}
    </Card>
  );
}
