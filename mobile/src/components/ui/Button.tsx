import type { ReactElement } from 'react';
import { radius, size, space } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/themed';
import { LARGE_TEXT } from '../../theme/type';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Tap } from './Tap';
import type { TapProps } from './Tap';
import { Text } from './Text';

const TONES = { main: 'onButton', outline: 'green', danger: 'danger', plain: 'green' } as const;

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  /** Lighter text after the label, as in "Start · 3 tasks". */
  detail?: string;
  icon?: IconName;
  kind?: keyof typeof TONES;
}

export function Button({ label, detail, icon, kind = 'main', style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Tap aria-label={detail && `${label} · ${detail}`} style={[styles.button, styles[kind], style]} {...rest}>
      {kind === 'main' && <Gradient colors={palette.button} borderRadius={radius.card} />}
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text
        variant={kind === 'plain' ? 'smallStrong' : 'bodyStrong'}
        tone={tone}
        centred
        style={styles.label}
      >
        {label}
        {detail && !LARGE_TEXT ? <Text tone={tone}>{` · ${detail}`}</Text> : null}
      </Text>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  main: { backgroundColor: palette.accent, boxShadow: `0 8px 18px ${palette.glow}` },
  outline: { borderWidth: 2, borderColor: palette.greenText },
  danger: { borderWidth: 2, borderColor: palette.dangerText },
  plain: { minHeight: size.target, paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
}));
