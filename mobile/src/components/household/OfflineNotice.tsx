import type { ReactElement } from 'react';
import { useBoardState } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useSyncStatus } from '../../sync/status';
import { size, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Someone without a household has nothing to sync, and is not told. */
export function OfflineNotice(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const offline = useSyncStatus((status) => status.stayedOffline);
  const inHousehold = useBoardState((state) => state.docs.household !== null);
  if (!offline || !inHousehold) return null;
  return (
    <Box aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} tone="safety" />
      <Text variant="smallStrong" tone="safety" style={styles.words}>
        {t('household.offline')}
      </Text>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: size.gutter,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.safetyTint,
    backgroundColor: palette.safetyRow,
  },
  words: { flexShrink: 1 },
}));
