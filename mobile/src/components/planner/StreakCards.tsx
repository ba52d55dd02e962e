import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useStreak } from '../../hooks/useStreak';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export function StreakCards(): ReactElement {
  const t = useT();
  const streak = useStreak();
  return (
    <ButtonPair>
      {(['current', 'best'] as const).map((which) => (
        <Card
          key={which}
          padded
          accessible
          role="group"
          aria-label={`${t(`history.${which}`)}: ${t('common.days', { count: streak[which] })}`}
        >
          <IconTile
            name={which === 'best' ? 'trophy-outline' : 'flame'}
            tone={which === 'best' ? 'green' : 'safety'}
          />
          <Text variant="heading">
            {t('common.days', { count: streak[which] })}
            <Text variant="small" tone="second">{`\n${t(`history.${which}`)}`}</Text>
          </Text>
        </Card>
      ))}
    </ButtonPair>
  );
}
