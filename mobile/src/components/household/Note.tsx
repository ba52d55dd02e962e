import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  children: string;
}

/** Says why something is not available. */
export function Note({ icon, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.note}>
      <Icon name={icon} tone="safety" />
      <Text variant="small" tone="safety" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.row,
    backgroundColor: palette.safetyRow,
  },
  words: { flex: 1 },
}));
