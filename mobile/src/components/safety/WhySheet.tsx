import type { HazardKey } from '@hcs/core/safety/hazards';
import type { SafetyText } from '@hcs/core/safety/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { HAZARD_ICONS } from './hazardIcons';
import { LockedStepRow } from './LockedStepRow';

interface Props {
  hazards: readonly HazardKey[];
  /** The step that was tapped, if it was a step and not a hazard. */
  words?: string;
  text: SafetyText;
  onClose: () => void;
}

export function WhySheet({ hazards, words, text, onClose }: Props): ReactElement {
  const t = useT();
  return (
    <Sheet
      title={t('safety.whyTitle')}
      onClose={onClose}
      footer={<Button kind="outline" label={t('common.close')} onPress={onClose} />}
    >
      {words ? (
        <Card>
          <LockedStepRow words={words} />
        </Card>
      ) : null}
      {hazards.map((hazard) => (
        <Row
          key={hazard}
          icon={HAZARD_ICONS[hazard]}
          tone="safety"
          title={text.hazards[hazard].name}
          subtitle={text.hazards[hazard].why}
          style={styles.reason}
        />
      ))}
      <Text variant="small" tone="second">
        {t('safety.whyLocked')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { alignItems: 'flex-start', paddingHorizontal: 0, paddingVertical: 0 },
});
