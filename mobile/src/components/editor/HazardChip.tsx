import type { ReactElement } from 'react';
import { radius } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import type { IconName } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Tap } from '../ui/Tap';

interface Props {
  label: string;
  /** What a screen reader says, where the icon tells something that the label does not. */
  spoken?: string;
  icon: IconName;
  tone?: 'safety' | 'green';
  onPress: () => void;
}

export function HazardChip({ label, spoken, icon, tone = 'safety', onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap aria-label={spoken} onPress={onPress} style={styles.target}>
      <Box style={[styles.edge, styles[tone]]}>
        <Pill large label={label} icon={icon} tone={tone} />
      </Box>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  edge: { borderWidth: 1, borderRadius: radius.card + 1 },
  safety: { borderColor: palette.safetyTint },
  green: { borderColor: palette.greenText },
}));
