type Gradient = readonly [string, string, ...string[]];

export interface Palette {
  scheme: 'light' | 'dark';
  backdrop: Gradient;
  card: string;
  divider: string;
  text: string;
  secondText: string;
  button: Gradient;
  buttonLabel: string;
  /** Solid fills: a ticked box, a chosen chip, a progress bar. `buttonLabel` goes on top. */
  accent: string;
  greenText: string;
  greenTint: string;
  greenPalest: string;
  safetyText: string;
  safetyTint: string;
  safetyRow: string;
  dangerText: string;
  dangerTint: string;
  controlEdge: string;
  /** The unfilled part of a ring or a bar. */
  track: string;
  /** A score that is slipping. */
  amber: string;
  tabBar: string;
  scrim: string;
  glow: string;
  toast: string;
  toastText: string;
  toastAction: string;
}

export const lightPalette: Palette = {
  scheme: 'light',
  backdrop: ['#CCF4DD', '#F7FDF9', '#C3F6DA'],
  card: '#FFFFFF',
  divider: '#F0F1F3',
  text: '#1A1C21',
  secondText: '#626875',
  button: ['#178841', '#166534'],
  buttonLabel: '#FFFFFF',
  accent: '#178841',
  greenText: '#157739',
  greenTint: '#D1FAE5',
  greenPalest: '#ECFDF5',
  safetyText: '#8A5805',
  safetyTint: '#FEF3C7',
  safetyRow: '#FFFBEB',
  dangerText: '#C51111',
  dangerTint: '#FEE2E2',
  controlEdge: '#8A92A1',
  track: '#D5DBDC',
  amber: '#C27803',
  tabBar: '#F9FEFBE0',
  scrim: '#10181473',
  glow: '#16653424',
  toast: '#1A1C21',
  toastText: '#FFFFFF',
  toastAction: '#86EFAC',
};

export const darkPalette: Palette = {
  scheme: 'dark',
  backdrop: ['#16502B', '#15221C', '#1A242C'],
  card: '#1A1A1A',
  divider: '#333333',
  text: '#FFFFFF',
  secondText: '#C2C7C4',
  button: ['#86EFAC', '#22C55E'],
  buttonLabel: '#1A1A1A',
  accent: '#4ADE80',
  greenText: '#6EE599',
  greenTint: '#166534',
  greenPalest: '#0F3D1F',
  safetyText: '#FBBF24',
  safetyTint: '#451A03',
  safetyRow: '#2B1D0C',
  dangerText: '#FCA5A5',
  dangerTint: '#7F1D1D',
  controlEdge: '#8A92A1',
  track: '#3B4845',
  amber: '#FBBF24',
  tabBar: '#17211DE6',
  scrim: '#000000A6',
  glow: '#00000059',
  toast: '#F3F4F6',
  toastText: '#1A1C21',
  toastAction: '#166534',
};
