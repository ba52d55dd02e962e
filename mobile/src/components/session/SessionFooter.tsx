import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLive } from '../../context/SessionContext';
import { space } from '../../theme/metrics';
import { Box } from '../ui/hosts';
import { SaveNote } from './SaveNote';
import { Shield } from './Shield';

/** What stays under the thumb on every page of a session. */
export function SessionFooter({ children }: { children: ReactNode }): ReactElement {
  // Lets a browser test wait for the save before it kills the app.
  const testID = useLive(({ saving }) => (saving ? 'session-saving' : 'session-saved'));
  return (
    <Box testID={testID} style={styles.footer}>
      <SaveNote />
      {children}
      <Shield />
    </Box>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.sm } });
