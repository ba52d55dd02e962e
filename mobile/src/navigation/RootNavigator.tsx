import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AfterFirstPaint } from '../components/app/AfterFirstPaint';
import { useBoard } from '../context/BoardContext';
import { useT } from '../context/preferences';
import { useMovingToday } from '../hooks/useMovingToday';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { usePalette } from '../theme/themed';
import type { RootRoutes } from './routes';
import { stackedScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

// Gives the browser's back button and reload their meaning. The API has the paths outside /app/.
const linking: LinkingOptions<RootRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Rooms: 'app/rooms',
          History: 'app/history',
          Household: 'app/household',
          Settings: 'app/settings',
        },
      },
      ...Object.fromEntries(stackedScreens.map(({ name, path }) => [name, `app/${path}`])),
    },
  },
};

export function RootNavigator(): ReactElement {
  const t = useT();
  const palette = usePalette();
  const still = useReducedMotion();
  useMovingToday(useBoard());

  const theme = useMemo(() => {
    const base = palette.scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.backdrop[1], primary: palette.accent } };
  }, [palette]);
  // Not native modals: on iOS a sheet cannot open while one is closing, and a screen pushed over one becomes a page sheet.
  const modalOptions = { gestureEnabled: false, animation: still ? 'none' : 'slide_from_bottom' } as const;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {stackedScreens.map(({ name, component, modal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={modal ? modalOptions : undefined}
          />
        ))}
      </Stack.Navigator>
      <AfterFirstPaint />
    </NavigationContainer>
  );
}
