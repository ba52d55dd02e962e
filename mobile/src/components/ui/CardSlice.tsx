import type { ReactElement, ReactNode } from 'react';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from './hosts';

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row of a card in a virtual list, where the rows cannot share a parent. */
export function CardSlice({ first, last, children }: Props): ReactElement {
  const styles = useStyles();
  return <Box style={[styles.slice, first && styles.first, last && styles.last]}>{children}</Box>;
}

const useStyles = themedStyles((palette) => ({
  slice: {
    backgroundColor: palette.card,
    borderColor: palette.divider,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: `0 10px 14px -8px ${palette.glow}`,
    marginBottom: space.sm,
  },
}));
