/** The same in both colour schemes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  primary: '#3A6BF3',
  primaryPressed: '#2F59D6',
  dangerButton: '#D73D37',
  dangerPressed: '#B32F2A',
  successButton: '#0B7F59',
  navy: '#172033',
  navyInset: '#232F47',
  navyBorder: '#2E3B57',
  navyCaption: '#8FA9F8',
  navyText: '#C7D6FE',
  navyWarning: '#E2902A',
  stalePin: '#808C9E',
  staleItemPin: '#C2CBDA',
  backdrop: '#0B1220',
};

const LIGHT_COLORS = {
  link: '#2F59D6',
  badge: '#E9EFFF',
  background: '#F5F7FB',
  container: '#FFFFFF',
  containerMuted: '#EDF1F7',
  foreground: '#172033',
  muted: '#636E82',
  divider: '#DCE3EF',
  inputBorder: '#808C9E',
  success: '#06412E',
  successFill: '#E7F8F1',
  successIcon: '#0EA372',
  warning: '#8A560F',
  warningFill: '#FBEFD9',
  warningIcon: '#CC7D1C',
  danger: '#8A211D',
  dangerFill: '#FCEAEA',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  link: '#8FA9F8',
  badge: '#232F47',
  background: '#0B1220',
  container: '#172033',
  containerMuted: '#232F47',
  foreground: '#F5F7FB',
  muted: '#9AA3B2',
  divider: '#2E3B57',
  inputBorder: '#5F77AB',
  success: '#10B981',
  successFill: '#232F47',
  successIcon: '#10B981',
  warning: '#E2902A',
  warningFill: '#232F47',
  warningIcon: '#E2902A',
  danger: '#E37773',
  dangerFill: '#232F47',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorName = keyof typeof FIXED_COLORS | keyof typeof LIGHT_COLORS;

/** Each has a contrast of at least 4.5 with white. */
export const AVATAR_COLORS = ['#3A6BF3', '#0B7F59', '#7A4FD6', '#B4530A', '#0E7490', '#BE3A78'];

export const FONT_FAMILIES = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' };

export const TYPE_SCALE = {
  measurement: { fontSize: 56, lineHeight: 64 },
  display: { fontSize: 34, lineHeight: 41 },
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const RADII = { control: 8, card: 12, panel: 20, sheet: 24, full: 9999 };

export const PRESS_FEEDBACK_MS = 150;
export const SHEET_SPRING = { damping: 30, stiffness: 300, mass: 1, overshootClamping: true };

/** Only for what floats over the map or a screen. Cards have a hairline border instead. */
export const FLOATING_SHADOW = { boxShadow: '0px 2px 8px rgba(11, 18, 32, 0.16)' };
