import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '../../theme/palette';

interface Props {
  colors: Palette['backdrop'];
  borderRadius?: number;
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A diagonal wash behind its siblings. */
export function Gradient({ colors, borderRadius }: Props): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
