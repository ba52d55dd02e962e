import type { ScreenTable } from '../../navigation/routes';

export type HouseholdRoutes = {
  Assignments: undefined;
  CreateHousehold: undefined;
  JoinHousehold: undefined;
};

export const householdScreens: ScreenTable<HouseholdRoutes> = {
  Assignments: {
    path: 'assignments',
    load: async () => (await import('./AssignmentsScreen')).AssignmentsScreen,
  },
  CreateHousehold: { path: 'create', load: async () => (await import('./CreateScreen')).CreateScreen },
  JoinHousehold: { path: 'join', load: async () => (await import('./JoinScreen')).JoinScreen },
};
