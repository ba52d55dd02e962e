import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useBoardState } from '../context/BoardContext';
import { TodayScreen } from '../screens/Home/TodayScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';
import { onDemand } from './screens';

const Tab = createBottomTabNavigator<TabRoutes>();

const Onboarding = onDemand<object>(
  async () => (await import('../screens/Onboarding/OnboardingScreen')).OnboardingScreen,
);
const Rooms = onDemand(async () => (await import('../screens/Rooms/RoomsScreen')).RoomsScreen);
const History = onDemand<object>(
  async () => (await import('../screens/History/HistoryScreen')).HistoryScreen,
);
const Household = onDemand<object>(
  async () => (await import('../screens/Household/HouseholdScreen')).HouseholdScreen,
);
const Settings = onDemand<object>(
  async () => (await import('../screens/Settings/SettingsScreen')).SettingsScreen,
);

// A browser's back button retraces every page. Android's goes to Home.
const BACK = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

const tabBar = (props: BottomTabBarProps): ReactElement => <FloatingTabBar {...props} />;

export function Tabs(): ReactElement {
  const onboarded = useBoardState((state) => state.docs.onboarded);
  if (!onboarded) return <Onboarding />;
  return (
    <Tab.Navigator tabBar={tabBar} backBehavior={BACK} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={TodayScreen} />
      <Tab.Screen name="Rooms" component={Rooms} />
      <Tab.Screen name="History" component={History} />
      <Tab.Screen name="Household" component={Household} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
