import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useT } from '../../context/preferences';
import { textScale } from '../../theme/textScale';
import { usePalette } from '../../theme/themed';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';

interface Props {
  score: number;
  large?: boolean;
}

// Drawn in a box of 40, with a circumference of 100 so that the score is the length of the arc.
const RING = { cx: 20, cy: 20, r: 100 / (2 * Math.PI), strokeWidth: 3.5, fill: 'none' };

export function ScoreRing({ score, large }: Props): ReactElement {
  const t = useT();
  const palette = usePalette();
  const width = (large ? 84 : 46) * Math.min(Math.max(textScale, 1), 1.6);
  const stroke = score >= 80 ? palette.accent : score >= 50 ? palette.amber : palette.dangerText;
  return (
    <Box
      accessible
      role="img"
      aria-label={t('common.score', { score })}
      style={[styles.box, { width, height: width }]}
    >
      <Svg aria-hidden viewBox="0 0 40 40" width={width} height={width} style={styles.ring}>
        <Circle {...RING} stroke={palette.track} />
        {score > 0 && (
          <Circle {...RING} stroke={stroke} strokeLinecap="round" strokeDasharray={[score, 100]} />
        )}
      </Svg>
      <Text variant={large ? 'heading' : 'captionStrong'}>{score}</Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
