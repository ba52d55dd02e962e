import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useControlState } from '../../context/SessionContext';

/** Lies over its siblings for a moment after the screen has changed, and takes the second half of a double tap. */
export function Shield(): ReactElement | null {
  const settling = useControlState((state) => state.settling);
  return settling ? <View testID="settling" collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
