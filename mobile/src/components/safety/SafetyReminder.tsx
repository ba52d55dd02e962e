import { reminderItems } from '@hcs/core/safety/warnings';
import type { RiskyTask } from '@hcs/core/safety/warnings';
import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { PageTitle } from '../layout/PageTitle';
import { Screen } from '../layout/Screen';
import { TopBar } from '../layout/TopBar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useSafetyText } from './useSafetyText';
import { WarningCard } from './WarningCard';

const POINTS = [
  ['air', 'cloud-outline'],
  ['mixing', 'flask-outline'],
  ['children', 'paw-outline'],
  ['electricity', 'flash-outline'],
] as const;

/** "Got it" appears where Start was, so the second half of a double tap must not count as having read this. */
const DOUBLE_TAP_MS = 350;

interface Props {
  tasks: readonly RiskyTask[];
  onConfirm: () => void;
  onClose: () => void;
}

export function SafetyReminder({ tasks, onConfirm, onClose }: Props): ReactElement {
  const t = useT();
  const cramped = useCramped();
  const text = useSafetyText();
  const particular = useMemo(() => (text ? reminderItems(tasks, text) : []), [tasks, text]);
  const [settled, setSettled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const ending = (
    <>
      <Text variant="caption" tone="second">
        {t('reminder.disclaimer')}
      </Text>
      <Button label={t('reminder.confirm')} disabled={!settled || !text} onPress={onConfirm} />
    </>
  );

  // With large text a fixed footer would leave little room, and would invite a tap before the warnings were in view.
  return (
    <Screen header={<TopBar closes onLeave={onClose} />} footer={!cramped && ending}>
      <PageTitle title={t('reminder.title')} />
      <Card>
        {POINTS.map(([point, icon]) => (
          <Row
            key={point}
            icon={icon}
            title={t(`reminder.${point}.title`)}
            subtitle={t(`reminder.${point}.line`)}
          />
        ))}
      </Card>
      {particular.length > 0 && (
        <Section title={t('reminder.particular')}>
          <WarningCard warnings={particular} />
        </Section>
      )}
      {cramped && ending}
    </Screen>
  );
}
