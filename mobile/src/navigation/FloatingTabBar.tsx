import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { tabBarLift } from '../components/layout/tabBarClearance';
import { Box } from '../components/ui/hosts';
import { useT } from '../context/preferences';
import { radius, size, space } from '../theme/metrics';
import { themedStyles, usePalette } from '../theme/themed';
import type { TabName } from './routes';
import { Slide } from './Slide';
import { TabButton } from './TabButton';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { scheme } = usePalette();
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.md;
  const slot = (width - 2 * space.xxs) / state.routes.length;

  return (
    <Box
      role="navigation"
      aria-label={t('tabs.label')}
      style={[styles.bar, { width, bottom: tabBarLift(insets) }]}
    >
      <BlurView tint={scheme} intensity={20} style={StyleSheet.absoluteFill} />
      <Box role="tablist" style={styles.tabs}>
        <Slide x={state.index * slot} style={[styles.capsule, { width: slot }]} />
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as TabName}
            active={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Box>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: size.tabBar,
    borderRadius: radius.tabBar,
    boxShadow: `0 6px 20px ${palette.glow}`,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.divider,
    overflow: 'hidden',
  },
  tabs: { flex: 1, flexDirection: 'row', padding: space.xxs, backgroundColor: palette.tabBar },
  capsule: {
    position: 'absolute',
    top: space.xxs,
    bottom: space.xxs,
    left: space.xxs,
    borderRadius: radius.tabBar - space.xxs,
    backgroundColor: palette.scheme === 'dark' ? palette.greenPalest : palette.greenTint,
  },
}));
