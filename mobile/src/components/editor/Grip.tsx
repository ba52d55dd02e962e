import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { ViewStyle } from 'react-native';
import Sortable from 'react-native-sortables';
import { size } from '../../theme/metrics';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';

/** What a step is dragged by. Screen readers and keyboards use Move up and Move down in the step's menu. */
export function Grip(): ReactElement {
  return (
    <Sortable.Handle>
      <Box testID="drag-handle" style={[styles.grip, Platform.OS === 'web' && GRABBABLE]}>
        <Icon name="reorder-two-outline" size={22} tone="second" />
      </Box>
    </Sortable.Handle>
  );
}

// Without it a browser would scroll the page under a finger that is on the grip.
const GRABBABLE = { touchAction: 'none', cursor: 'grab' } as object as ViewStyle;

const styles = StyleSheet.create({
  grip: { width: size.target, height: size.row - 1, alignItems: 'center', justifyContent: 'center' },
});
