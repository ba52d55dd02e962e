import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { NATIVE_DRIVER, NO_RING, radius, size, space } from '../../theme/metrics';
import { themedStyles } from '../../theme/themed';
import { Box } from './hosts';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

export interface SheetProps {
  title: string;
  message?: string;
  /** Called by the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Set while it holds typed text, which a stray tap on the backdrop must not throw away. */
  keepOpen?: boolean;
  children?: ReactNode;
  /** Buttons, which stay in view while the rest scrolls. */
  footer?: ReactNode;
  /** A virtual list, shown under the rest, which scrolls by itself. */
  list?: ReactNode;
}

/** Open for as long as it is rendered. Close it before navigating, or it stays over the next screen. */
export function Sheet({
  title,
  message,
  onClose,
  children,
  footer,
  list,
  keepOpen,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : 120));

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: NATIVE_DRIVER }).start();
  }, [translateY]);

  // The browser's back button can change the tab under an open sheet.
  const screen = use(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !keepOpen}
          onResponderRelease={onClose}
        />
        <Animated.View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + space.lg, transform: [{ translateY }] }]}
        >
          <Box style={styles.handle} />
          <ToastHost inFlow />
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={list ? styles.fixed : styles.shrinking}
            contentContainerStyle={styles.content}
          >
            <Box style={styles.heading}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {message ? <Text tone="second">{message}</Text> : null}
            </Box>
            {children}
          </ScrollView>
          {list}
          {footer ? <Box style={styles.footer}>{footer}</Box> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.tabBar,
    borderTopRightRadius: radius.tabBar,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: 2,
    backgroundColor: palette.track,
  },
  shrinking: { flexGrow: 0, ...NO_RING },
  fixed: { flexGrow: 0, flexShrink: 0, ...NO_RING },
  content: { paddingHorizontal: size.gutter, paddingBottom: space.xs, gap: space.md },
  heading: { gap: space.xxs },
  footer: { paddingHorizontal: size.gutter, paddingTop: space.sm, gap: space.sm },
}));
