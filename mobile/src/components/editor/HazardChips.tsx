import { hazardKeysOf } from '@hcs/core/safety/hazards';
import type { HazardKey } from '@hcs/core/safety/hazards';
import type { SafetyText } from '@hcs/core/safety/text';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { space } from '../../theme/metrics';
import { WhySheet } from '../safety/WhySheet';
import { Box } from '../ui/hosts';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { HazardChip } from './HazardChip';

interface Props {
  hazards: readonly string[];
  /** Those already saved, which can no longer be taken off. */
  saved: readonly string[];
  text: SafetyText;
  onAdd: () => void;
  onRemove: (hazard: HazardKey) => void;
}

export function HazardChips({ hazards, saved, text, onAdd, onRemove }: Props): ReactElement {
  const t = useT();
  const [asked, setAsked] = useState<HazardKey | null>(null);
  const locked = hazardKeysOf(saved);
  const unsaved = hazardKeysOf(hazards).filter((hazard) => !locked.includes(hazard));
  const hint = unsaved.length > 0 ? 'hazards.staysOnceSaved' : locked.length === 0 ? 'hazards.hint' : null;

  return (
    <Section title={t('hazards.title')}>
      <Box role="group" aria-label={t('hazards.title')} style={styles.chips}>
        {[...locked, ...unsaved].map((hazard) => {
          const { name } = text.hazards[hazard];
          const isLocked = locked.includes(hazard);
          return (
            <HazardChip
              key={hazard}
              label={name}
              spoken={t(isLocked ? 'hazards.locked' : 'hazards.remove', { name })}
              icon={isLocked ? 'lock-closed' : 'close'}
              onPress={() => (isLocked ? setAsked(hazard) : onRemove(hazard))}
            />
          );
        })}
        <HazardChip
          label={t('hazards.add')}
          spoken={t('hazards.addHazard')}
          icon="add"
          tone="green"
          onPress={onAdd}
        />
      </Box>
      {hint && (
        <Text variant="small" tone="second">
          {t(hint)}
        </Text>
      )}
      {asked && <WhySheet hazards={[asked]} text={text} onClose={() => setAsked(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs } });
