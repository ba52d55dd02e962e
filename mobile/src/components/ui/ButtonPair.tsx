import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { space } from '../../theme/metrics';
import { Box } from './hosts';

/** Buttons side by side, or one over the other when large text leaves no room. */
export function ButtonPair({ children }: { children: ReactNode }): ReactElement {
  const cramped = useCramped();
  return (
    <Box style={[styles.pair, !cramped && styles.sideBySide]}>
      {Children.map(children, (child) => child && <Box style={!cramped && styles.half}>{child}</Box>)}
    </Box>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});
