import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { EditorRoutes } from '../screens/Editor/routes';
import type { HouseholdRoutes } from '../screens/Household/routes';
import type { PlusRoutes } from '../screens/Plus/routes';
import type { RoomRoutes } from '../screens/Rooms/routes';
import type { SessionRoutes } from '../screens/Session/routes';

export type TabName = 'Home' | 'Rooms' | 'History' | 'Household' | 'Settings';
export type TabRoutes = Record<Exclude<TabName, 'Rooms'>, undefined> & {
  Rooms: { adding?: boolean } | undefined;
};

export type StackedRoutes = RoomRoutes & EditorRoutes & SessionRoutes & PlusRoutes & HouseholdRoutes;
export type RootRoutes = StackedRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };
export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export interface ScreenEntry<Props> {
  /** Under /app/ on the web. Params that it does not name go in the query, as text. */
  path: string;
  /** Slides up over everything, and cannot be swiped away. */
  modal?: boolean;
  load: () => Promise<ComponentType<Props>>;
}

export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ScreenEntry<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it is merged into the library's interface.
    interface RootParamList extends RootRoutes {}
  }
}
