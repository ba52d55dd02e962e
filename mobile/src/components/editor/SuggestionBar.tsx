import type { HazardId } from '@hcs/core/safety/hazards';
import type { SafetyText } from '@hcs/core/safety/text';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useT } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { HazardChip } from './HazardChip';

interface Props {
  hazards: readonly HazardId[];
  text: SafetyText;
  onChoose: (hazard: HazardId) => void;
  onDismiss: () => void;
}

/** Sits above the keyboard, so it is in view whichever field is being typed in and never moves that field. */
export function SuggestionBar({ hazards, text, onChoose, onDismiss }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const title = t('hazards.suggested');
  // The form must keep most of the room above the keyboard. The next one shows when one is added.
  const shown = hazards.slice(0, useCramped() ? 1 : 2);
  const names = shown.map((hazard) => text.hazards[hazard].name).join(', ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}: ${names}`), [title, names]);

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.bar}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="captionStrong" tone="safety" style={styles.title}>
            {title}
          </Text>
          <View style={styles.chips}>
            {shown.map((hazard) => (
              <HazardChip
                key={hazard}
                label={text.hazards[hazard].name}
                spoken={text.hazards[hazard].name}
                icon="add"
                onPress={() => onChoose(hazard)}
              />
            ))}
          </View>
        </View>
        <IconButton icon="close" tone="second" label={t('hazards.dismiss')} onPress={onDismiss} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderColor: palette.amber },
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xxs },
  words: { flex: 1, paddingTop: space.xs, paddingBottom: space.xxs },
  title: { paddingLeft: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, paddingLeft: space.sm },
}));
