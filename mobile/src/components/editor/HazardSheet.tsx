import { HAZARD_IDS } from '@hcs/core/safety/hazards';
import type { HazardId } from '@hcs/core/safety/hazards';
import { stepsAddedBy } from '@hcs/core/safety/lockedSteps';
import type { SafetyText } from '@hcs/core/safety/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWording } from '../../context/preferences';
import { HAZARD_ICONS } from '../safety/hazardIcons';
import { LockedStepRow } from '../safety/LockedStepRow';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  present: readonly string[];
  /** Listed first. */
  likely: readonly HazardId[];
  /** Opens on this hazard's steps and not on the list. */
  initial?: HazardId;
  text: SafetyText;
  onAdd: (hazard: HazardId) => void;
  onClose: () => void;
}

/** The list of hazards, then the steps that the chosen one would add. One sheet, since iOS cannot swap two. */
export function HazardSheet({ present, likely, initial, text, onAdd, onClose }: Props): ReactElement {
  const { t, language } = useWording();
  const [chosen, setChosen] = useState(initial);

  if (chosen) {
    const back = initial ? onClose : (): void => setChosen(undefined);
    return (
      <Sheet
        title={text.hazards[chosen].name}
        message={text.hazards[chosen].why}
        onClose={onClose}
        footer={
          <ButtonPair>
            <Button kind="outline" label={t(initial ? 'common.cancel' : 'common.back')} onPress={back} />
            <Button label={t('hazards.confirm')} onPress={() => onAdd(chosen)} />
          </ButtonPair>
        }
      >
        <Card>
          {stepsAddedBy(chosen, present).map((key) => (
            <LockedStepRow key={key} words={text.steps[key]} />
          ))}
        </Card>
        <Text variant="smallStrong">{t('hazards.staysOnceSaved')}</Text>
      </Sheet>
    );
  }

  const others = HAZARD_IDS.filter((id) => !likely.includes(id) && stepsAddedBy(id, present).length > 0).sort(
    (a, b) => text.hazards[a].name.localeCompare(text.hazards[b].name, language),
  );
  const listOf = (hazards: readonly HazardId[]): ReactElement => (
    <Card>
      {hazards.map((hazard) => (
        <Row
          key={hazard}
          icon={HAZARD_ICONS[hazard]}
          tone="safety"
          title={text.hazards[hazard].name}
          subtitle={t('hazards.brings', { count: stepsAddedBy(hazard, present).length })}
          onPress={() => setChosen(hazard)}
        />
      ))}
    </Card>
  );
  return (
    <Sheet
      title={t('hazards.pickTitle')}
      onClose={onClose}
      footer={<Button kind="outline" label={t('common.cancel')} onPress={onClose} />}
    >
      {likely.length > 0 && <Section title={t('hazards.likely')}>{listOf(likely)}</Section>}
      {likely.length > 0 ? <Section title={t('hazards.others')}>{listOf(others)}</Section> : listOf(others)}
    </Sheet>
  );
}
