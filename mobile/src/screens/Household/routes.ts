import type { ScreenTable } from '../../navigation/routes';

export type HouseholdRoutes = {
  Assignments: undefined;
};

export const householdScreens: ScreenTable<HouseholdRoutes> = {
  Assignments: {
    path: 'assignments',
    load: async () => (await import('./AssignmentsScreen')).AssignmentsScreen,
  },
};
