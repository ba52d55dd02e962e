import type { WorkStep } from '@hcs/core/session/work';
import { memo, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../context/preferences';
import { useSessionKit } from '../../context/SessionContext';
import { size, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { LARGE_TEXT } from '../../theme/type';
import { Icon } from '../ui/Icon';
import { Mark } from '../ui/Mark';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Pop } from './Pop';

interface Props {
  taskId: string;
  step: WorkStep;
  ticked: boolean;
  next: boolean;
  divided: boolean;
  /** Called when it becomes the next step. */
  reveal?: (row: View) => void;
}

/** No state changes the weight or width of the text, so a tick never rewraps a row or moves the ones below. */
export const StepRow = memo(function StepRow({
  taskId,
  step,
  ticked,
  next,
  divided,
  reveal,
}: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { controls, safetyText } = useSessionKit();
  const marker = useRef<View>(null);
  const locked = step.group !== 'own';
  const text = locked ? safetyText.steps[step.key] : step.text;

  useEffect(() => {
    if (next && marker.current) reveal?.(marker.current);
  }, [next, reveal, step.id]);

  return (
    <Tap
      role="checkbox"
      aria-checked={ticked}
      aria-label={locked ? t('safety.lockedStep', { words: text }) : text}
      aria-current={next ? 'step' : undefined}
      accessibilityHint={next ? t('session.nextStep') : undefined}
      onPress={() => controls.toggle(taskId, step.id)}
      style={[styles.row, divided && styles.divided, next && styles.next, locked && styles.locked]}
    >
      <View ref={marker} collapsable={false} style={[styles.marker, next && styles.marked]} />
      <Pop on={ticked}>
        <Mark checked={ticked} />
      </Pop>
      <Text tone={ticked ? 'second' : 'text'} style={[styles.text, ticked && styles.ticked]}>
        {text}
      </Text>
      {locked && <Icon name="lock-closed" tone="safety" size={18} />}
    </Tap>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: size.row + space.xs,
    flexDirection: 'row',
    // In large text a row can be taller than the window, and its box must show with its first line.
    alignItems: LARGE_TEXT ? 'flex-start' : 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineOffset: -3,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.divider },
  next: { backgroundColor: palette.greenPalest },
  locked: { backgroundColor: palette.safetyRow },
  marker: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 5 },
  marked: { backgroundColor: palette.accent },
  text: { flex: 1, minWidth: 0 },
  ticked: { textDecorationLine: 'line-through' },
}));
