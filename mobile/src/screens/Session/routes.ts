import type { ScreenTable } from '../../navigation/routes';

export type SessionRoutes = {
  Session: undefined;
};

export const sessionScreens: ScreenTable<SessionRoutes> = {
  Session: {
    path: 'session',
    modal: true,
    load: async () => (await import('./SessionScreen')).SessionScreen,
  },
};
