import type { RunningSession } from '@hcs/core/session/model';
import { stepsTickedIn } from '@hcs/core/session/progress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../context/preferences';
import { space } from '../../theme/metrics';
import { textScale } from '../../theme/textScale';
import { Card } from '../ui/Card';
import { Box } from '../ui/hosts';
import { Text } from '../ui/Text';

export function EndingFigures({ session }: { session: RunningSession }): ReactElement {
  const t = useT();
  const seconds = Math.round(session.activeMs / 1000);
  const figures = [
    { unit: 'tasks', count: session.done.length },
    { unit: 'steps', count: stepsTickedIn(session) },
    seconds < 60
      ? ({ unit: 'seconds', count: seconds } as const)
      : ({ unit: 'minutes', count: Math.round(seconds / 60) } as const),
  ] as const;

  return (
    <Card padded style={styles.figures}>
      {figures.map(({ unit, count }) => (
        <Box key={unit} accessible style={styles.figure}>
          <Text variant="title" tone="green">
            {count}
          </Text>
          <Text variant="small" tone="second" centred>
            {t(`session.ending.${unit}`, { count })}
          </Text>
        </Box>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  figure: { flexGrow: 1, flexBasis: 70 * textScale, alignItems: 'center' },
});
