import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useCramped } from '../../hooks/useCramped';
import { size, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

interface Props {
  words: string;
  /** Leave it out where the reason is already on the screen. */
  onAskWhy?: () => void;
}

export function LockedStepRow({ words, onAskWhy }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const cramped = useCramped();
  const label = t('safety.lockedStep', { words });
  const content = (
    <>
      <Box testID="lock">
        <Icon name="lock-closed" size={18} tone="safety" />
      </Box>
      <Box style={[styles.words, !cramped && styles.sideBySide]}>
        <Text style={!cramped && styles.fill}>{words}</Text>
        {onAskWhy && (
          <Text variant="smallStrong" tone="safety">
            {t('safety.why')}
          </Text>
        )}
      </Box>
    </>
  );

  return onAskWhy ? (
    <Tap aria-label={`${label}. ${t('safety.why')}`} onPress={onAskWhy} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <Box accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: space.md,
    paddingVertical: space.sm,
    backgroundColor: palette.safetyRow,
  },
  words: { flex: 1, columnGap: space.sm, rowGap: space.xxs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
}));
