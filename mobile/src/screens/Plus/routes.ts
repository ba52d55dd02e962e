import type { ScreenTable } from '../../navigation/routes';

export const PAYWALL_REASONS = ['rooms', 'household', 'vacation', 'customInterval'] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export const LEGAL_PAGES = ['Terms', 'Privacy'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export type PlusRoutes = Record<
  LegalPage | 'YourPlan' | 'TestStore' | 'ChooseRooms' | 'CatchUp',
  undefined
> & {
  Paywall: { reason?: PaywallReason } | undefined;
};

export const plusScreens: ScreenTable<PlusRoutes> = {
  Paywall: { path: 'plus', modal: true, load: async () => (await import('./PaywallScreen')).PaywallScreen },
  YourPlan: { path: 'plan', load: async () => (await import('./YourPlanScreen')).YourPlanScreen },
  ChooseRooms: {
    path: 'plan/rooms',
    load: async () => (await import('./ChooseRoomsScreen')).ChooseRoomsScreen,
  },
  TestStore: { path: 'test-store', load: async () => (await import('./TestStoreScreen')).TestStoreScreen },
  CatchUp: { path: 'catch-up', load: async () => (await import('./CatchUpScreen')).CatchUpScreen },
  Terms: { path: 'terms', load: async () => (await import('./LegalScreen')).LegalScreen },
  Privacy: { path: 'privacy', load: async () => (await import('./LegalScreen')).LegalScreen },
};
