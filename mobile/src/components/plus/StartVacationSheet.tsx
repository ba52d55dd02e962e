import type { ActiveVacation } from '@hcs/core/records/model';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { startVacation } from '../../actions/vacation';
import { useBoard, useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Section } from '../ui/Section';
import { Points } from './Points';

const WHO = ['everyone', 'onlyMe'] as const;

interface Props {
  onClose: () => void;
}

export function StartVacationSheet({ onClose }: Props): ReactElement {
  const t = useT();
  const board = useBoard();
  const { run } = useAction();
  const inHousehold = useBoardState((state) => state.docs.household !== null);
  const [answer, setAway] = useState<ActiveVacation['away']>('everyone');
  // Someone who was never asked, and joins a household while away, must not move its dates.
  const away = inHousehold ? answer : 'onlyMe';

  return (
    <ConfirmSheet
      title={t('vacation.title')}
      confirmLabel={t('vacation.startShort')}
      onConfirm={() => run(() => startVacation(board, away).then(onClose))}
      onClose={onClose}
    >
      <Points
        points={[
          { icon: 'pause-circle-outline', text: t('vacation.freezes') },
          { icon: 'flame-outline', text: t('vacation.keepsStreak') },
          { icon: 'calendar-outline', text: t('vacation.catchesUp') },
        ]}
      />
      {inHousehold && (
        <Section title={t('vacation.who')}>
          <Card role="radiogroup" aria-label={t('vacation.who')}>
            {WHO.map((who) => (
              <ChoiceRow
                key={who}
                role="radio"
                title={t(`vacation.${who}.title`)}
                subtitle={t(`vacation.${who}.hint`)}
                checked={who === away}
                onPress={() => setAway(who)}
              />
            ))}
          </Card>
        </Section>
      )}
    </ConfirmSheet>
  );
}
