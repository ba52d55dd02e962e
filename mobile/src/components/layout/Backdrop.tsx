import type { ReactElement, ReactNode } from 'react';
import { size } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/themed';
import { Gradient } from '../ui/Gradient';
import { Box } from '../ui/hosts';

/** The wash behind every screen, with the content in a centred column. */
export function Backdrop({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Box style={styles.window}>
      <Gradient colors={usePalette().backdrop} />
      <Box role="main" style={styles.column}>
        {children}
      </Box>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.backdrop[1] },
  column: { flex: 1, width: '100%', maxWidth: size.column },
}));
