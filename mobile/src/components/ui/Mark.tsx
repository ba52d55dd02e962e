import type { ReactElement } from 'react';
import { radius } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from './hosts';
import { Icon } from './Icon';

interface Props {
  checked: boolean;
  /** Round, for one choice among several. */
  round?: boolean;
}

/** The box of a checkbox or the circle of a radio button. The row around it is the control. */
export function Mark({ checked, round }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Box style={[styles.box, round && styles.round, checked && styles.checked]}>
      {/* Always there, so that a tick is only painted and nothing has to be laid out again. */}
      <Box style={!checked && styles.unseen}>
        <Icon name="checkmark" size={18} tone="onButton" />
      </Box>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    width: 28,
    height: 28,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: palette.controlEdge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.round },
  unseen: { opacity: 0 },
  checked: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
