import type { ReactElement } from 'react';
import { useT } from '../../context/preferences';
import { useSessionKit } from '../../context/SessionContext';
import { useCramped } from '../../hooks/useCramped';
import { useSpokenStatus } from '../../hooks/useSpokenStatus';
import { radius, space } from '../../theme/metrics';
import { styleScale, textScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/themed';
import { typeStyles } from '../../theme/type';
import type { TypeVariant } from '../../theme/type';
import { Box } from '../ui/hosts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Pop } from './Pop';
import { countWords, lineWords, praiseOf, useSeen } from './statusWords';

/** Stays in one place above the buttons, with room for a line that wraps, so that no line moves anything. */
export function Encouragement(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const cramped = useCramped();
  const { lines } = useSessionKit();
  const seen = useSeen();
  const line = lineWords(seen, lines, t);
  const count = countWords(seen, t);
  const praise = praiseOf(seen);
  useSpokenStatus(`${line} ${count}`);

  const tone = praise ? 'green' : 'second';
  return (
    <Box style={[styles.card, cramped && styles.cramped, praise && styles.praising]}>
      {!cramped && (
        <Pop on={praise}>
          <Icon name="leaf" tone={tone} size={24} />
        </Pop>
      )}
      <Box role="status" accessible style={styles.words}>
        <Text variant={cramped ? 'smallStrong' : 'subheading'} tone={tone}>
          {line}
        </Text>
        <Text variant={cramped ? 'caption' : 'small'} tone="second">
          {count}
        </Text>
      </Box>
    </Box>
  );
}

/** Two lines of praise and one of count, with the padding and the border. */
function heightFor(line: TypeVariant, count: TypeVariant, padding: number): number {
  const words = 2 * typeStyles[line].lineHeight + typeStyles[count].lineHeight;
  return (words * textScale) / styleScale + 2 * (padding + 1);
}

const useStyles = themedStyles((palette) => ({
  card: {
    minHeight: heightFor('subheading', 'small', space.xs),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  cramped: {
    minHeight: heightFor('smallStrong', 'caption', space.xxs),
    paddingVertical: space.xxs,
    paddingHorizontal: space.sm,
  },
  praising: { borderColor: palette.accent, backgroundColor: palette.greenPalest },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
