import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Words } from './hosts';
import { useInks } from './useTones';
import type { Tone } from './tones';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/**
 * Always decoration: the control around it carries the name. The library's own component is three deep and draws
 * again when its font arrives, which a list of rows would pay for many times over.
 */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: Props): ReactElement {
  return (
    <Words aria-hidden allowFontScaling={false} style={[styles.icon, useInks()[tone], { fontSize: size }]}>
      {String.fromCodePoint(glyphs[name])}
    </Words>
  );
});

const styles = StyleSheet.create({ icon: { fontFamily: 'Ionicons', userSelect: 'none' } });
