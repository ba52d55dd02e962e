import type { ReactElement } from 'react';
import { radius, size } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';

/** A member's first letter, where another row has an icon. */
export function Initial({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <Box aria-hidden style={styles.circle}>
      <Text variant="bodyStrong" tone="green" allowFontScaling={false} style={styles.letter}>
        {name.match(/[\p{L}\p{N}]\p{M}*/u)?.[0] ?? Array.from(name)[0]}
      </Text>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  circle: {
    width: size.tile,
    height: size.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.greenPalest,
  },
  letter: { fontSize: 16, lineHeight: 22 },
}));
