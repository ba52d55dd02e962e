import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/metrics';
import { OfflineNotice } from '../household/OfflineNotice';
import { Box } from '../ui/hosts';
import { ToastHost } from '../ui/ToastHost';
import { Backdrop } from './Backdrop';
import { tabBarClearance, UnderBarsContext } from './tabBarClearance';
import { useKeyboardPlace } from './useKeyboardPlace';

interface Props {
  /** Stays at the top: a `TopBar`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard, the tab bar and the home bar. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a `ScreenList` does. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ header, footer, scrolls = true, scrollRef, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const root = useKeyboardPlace(focused, !inTabs);
  const clearance = inTabs ? tabBarClearance(insets) : insets.bottom;
  // With no footer to hold up, the page scrolls on under the tab bar or the home bar.
  const underBars = footer ? 0 : clearance;

  return (
    <Backdrop>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={underBars - clearance}
        style={styles.fill}
      >
        <View
          ref={root}
          style={[styles.fill, { paddingTop: insets.top, paddingBottom: clearance - underBars }]}
        >
          {focused && <OfflineNotice />}
          {header}
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: space.xl + underBars }]}
            >
              {children}
            </ScrollView>
          ) : (
            <UnderBarsContext value={underBars}>{children}</UnderBarsContext>
          )}
          {focused && <ToastHost lift={underBars} />}
          {footer ? <Box style={styles.footer}>{footer}</Box> : null}
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: size.gutter,
    paddingTop: space.xs,
    gap: space.md,
  },
  footer: { paddingHorizontal: size.gutter, paddingTop: space.xs, paddingBottom: space.md, gap: space.sm },
});
