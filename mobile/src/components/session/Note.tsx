import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { announce } from '../../platform/screenReader';
import { radius, size, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  message: string;
  /** Controls that answer it. */
  children?: ReactNode;
}

/** A plain word on something that happened outside the session. */
export function Note({ message, children }: Props): ReactElement {
  const styles = useStyles();
  useEffect(() => announce(message), [message]);
  return (
    <Box style={styles.note}>
      <Icon name="information-circle-outline" tone="second" />
      <Text role="alert" variant="small" style={styles.message}>
        {message}
      </Text>
      {children}
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  note: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.xxs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: palette.track,
    backgroundColor: palette.card,
  },
  message: { flex: 1, paddingVertical: space.xs },
}));
