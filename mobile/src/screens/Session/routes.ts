import type { ScreenTable } from '../../navigation/routes';

/** Their tasks come from `usePickedWork`. */
export type SessionRoutes = {
  Session: undefined;
  ChooseWork: undefined;
};

export const sessionScreens: ScreenTable<SessionRoutes> = {
  Session: {
    path: 'session',
    modal: true,
    load: async () => (await import('./SessionScreen')).SessionScreen,
  },
  ChooseWork: {
    path: 'choose',
    load: async () => (await import('./ChooseWorkScreen')).ChooseWorkScreen,
  },
};
