import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { useGoBack } from '../../navigation/useGoBack';
import { size, space } from '../../theme/metrics';
import { Box } from '../ui/hosts';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  /** The screen's heading. Leave it out when the page has a large one. */
  title?: string;
  /** A cross in place of the chevron. */
  closes?: boolean;
  onLeave?: () => void;
  /** Goes where the title would. */
  children?: ReactNode;
  /** At the far end: usually a plain `Button`. */
  action?: ReactNode;
}

export function TopBar({ title, closes, onLeave, children, action }: Props): ReactElement {
  const t = useT();
  const goBack = useGoBack();
  return (
    <Box style={styles.bar}>
      <IconButton
        icon={closes ? 'close' : 'chevron-back'}
        label={t(closes ? 'common.close' : 'common.back')}
        onPress={onLeave ?? goBack}
      />
      <Box style={styles.middle}>
        {title ? (
          <Text variant="subheading" level={1}>
            {title}
          </Text>
        ) : (
          children
        )}
      </Box>
      {action ? <Box style={styles.action}>{action}</Box> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingTop: space.xs,
  },
  middle: { flex: 1 },
  action: { maxWidth: '50%' },
});
