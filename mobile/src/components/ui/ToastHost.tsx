import { useEffect, useId } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useT } from '../../context/preferences';
import { showToast, useToasts } from '../../context/toasts';
import type { Toast } from '../../context/toasts';
import { radius, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from './hosts';
import { Tap } from './Tap';
import { Text } from './Text';

const SHOWN_FOR_MS = 7000;

/** A toast moves from screen to screen, and must not start afresh on each. */
const firstShownAt = new WeakMap<Toast, number>();

interface Props {
  lift?: number;
  /** Takes room of its own, where floating would cover a field. */
  inFlow?: boolean;
}

/** Shows the toast, floating above whatever follows it. Every screen and sheet has one, since a modal covers the rest. */
export function ToastHost({ lift = 0, inFlow }: Props): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const id = useId();
  const toast = useToasts((state) => (state.hosts.at(-1) === id ? state.toast : null));

  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!toast) return;
    if (!firstShownAt.has(toast)) AccessibilityInfo.announceForAccessibility(toast.message);
    const since = firstShownAt.get(toast) ?? performance.now();
    firstShownAt.set(toast, since);
    const timer = setTimeout(() => showToast(null), since + SHOWN_FOR_MS - performance.now());
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const answer = (): void => {
    showToast(null);
    toast.action?.run();
  };
  return (
    <Box style={styles.anchor}>
      <Box style={[styles.toast, inFlow ? styles.inFlow : [styles.floating, { bottom: space.xs + lift }]]}>
        <Text role="alert" variant="small" style={styles.message}>
          {toast.message}
        </Text>
        <Tap onPress={answer} style={styles.action}>
          <Text variant="smallStrong" style={styles.actionLabel}>
            {toast.action?.label ?? t('common.dismiss')}
          </Text>
        </Tap>
      </Box>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: { zIndex: 1 },
  floating: { position: 'absolute', left: space.md, right: space.md },
  inFlow: { marginHorizontal: space.md, marginBottom: space.sm },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.md,
    borderRadius: radius.row,
    backgroundColor: palette.toast,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingVertical: space.sm,
    color: palette.toastText,
  },
  action: { justifyContent: 'center', paddingHorizontal: space.md },
  actionLabel: { color: palette.toastAction },
}));
