import type { ScreenTable } from '../../navigation/routes';

export type PaywallReason = 'rooms' | 'customInterval' | 'vacation' | 'household';

export type PlusRoutes = {
  Paywall: { reason?: PaywallReason } | undefined;
};

export const plusScreens: ScreenTable<PlusRoutes> = {
  Paywall: { path: 'plus', modal: true, load: async () => (await import('./PaywallScreen')).PaywallScreen },
};
