import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from './hosts';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
}

/** Something that needs attention, or why something is not available. It is read out when it appears. */
export function Notice({ icon, title, message }: Props): ReactElement {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Box role="alert" style={styles.note}>
      <Icon name={icon} tone="safety" />
      <Box style={styles.words}>
        {title ? (
          <Text variant="smallStrong" tone="safety">
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
      </Box>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: palette.safetyTint,
    backgroundColor: palette.safetyRow,
  },
  words: { flex: 1 },
}));
