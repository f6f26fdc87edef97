export type ColorScheme = 'dark' | 'light';

const sharedColors = {
  accent: '#8852e0',
  onAccent: '#ffffff',
  success: '#5dc47e',
  warning: '#f2b036',
  danger: '#fc5858',
  info: '#53b6eb',
  onStatus: '#11161f',
  gold: '#f0bb3b',
  silver: '#aeb9c4',
  bronze: '#c87d52',
  white: '#ffffff',
  black: '#000000',
};

const darkColors = {
  ...sharedColors,
  page: '#09090b',
  card: '#101013',
  field: '#0c0c0e',
  raised: '#1a1a1e',
  outline: '#27272b',
  textPrimary: '#f2f2f2',
  textSecondary: '#a1a1aa',
  accentText: '#b68ef6',
  accentGlow: 'rgba(136, 82, 224, 0.3)',
  accentBackdrop: '#4a2d7a',
  successText: '#5dc47e',
  warningText: '#f2b036',
  dangerText: '#fc5858',
  infoText: '#53b6eb',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...sharedColors,
  page: '#f6f6f9',
  card: '#ffffff',
  field: '#f0f0f4',
  raised: '#ebebef',
  outline: '#d9d9dd',
  textPrimary: '#121216',
  textSecondary: '#565661',
  accentText: '#682bca',
  accentGlow: 'rgba(136, 82, 224, 0.22)',
  accentBackdrop: '#8852e0',
  successText: '#10703a',
  warningText: '#8a5600',
  dangerText: '#ba1d2a',
  infoText: '#076798',
  scrim: 'rgba(18, 18, 22, 0.45)',
  shadow: 'rgba(18, 18, 22, 0.18)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** Each has a contrast of at least 4.5:1 with white initials. */
export const AVATAR_COLORS = [
  '#a3532a',
  '#2f7356',
  '#5d48a8',
  '#2c6a90',
  '#9c3d62',
  '#6d6524',
] as const;
