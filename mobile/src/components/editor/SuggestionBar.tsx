import type { HazardId } from '@hcs/core/safety/hazards';
import type { SafetyText } from '@hcs/core/safety/text';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useT } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { size, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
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
  const cramped = useCramped();
  const title = t('hazards.suggested');
  // The form must keep most of the room above the keyboard. The next one shows when one is added.
  const shown = hazards.slice(0, cramped ? 1 : 2);
  const names = shown.map((hazard) => text.hazards[hazard].name).join(', ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}: ${names}`), [title, names]);

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Box aria-live="polite" style={styles.bar}>
        <Text variant="captionStrong" tone="safety" style={styles.title}>
          {title}
        </Text>
        <Box style={[styles.chips, !cramped && styles.besideClose]}>
          {shown.map((hazard) => (
            <HazardChip
              key={hazard}
              label={text.hazards[hazard].name}
              icon="add"
              onPress={() => onChoose(hazard)}
            />
          ))}
        </Box>
        <IconButton
          icon="close"
          tone="second"
          label={t('hazards.dismiss')}
          onPress={onDismiss}
          style={styles.close}
        />
      </Box>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderColor: palette.amber },
  bar: { paddingTop: space.sm, paddingBottom: space.xxs },
  title: { paddingLeft: space.md, paddingRight: size.target },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, paddingHorizontal: space.sm },
  besideClose: { paddingRight: size.target },
  close: { position: 'absolute', top: 0, right: 0 },
}));
