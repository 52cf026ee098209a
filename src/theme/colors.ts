const DARK_COLORS = {
  background: '#151A14',
  surface: '#212820',
  surfaceVariant: '#2C3529',
  outline: '#3A4435',
  onSurface: '#F0EADC',
  onSurfaceVariant: '#CBC6B5',
  onSurfaceMuted: '#A3A493',
  primary: '#F2C230',
  onPrimary: '#1A1A10',
  primaryText: '#F2C230',
  info: '#7DBCE0',
  infoContainer: '#1D2F38',
  success: '#93C981',
  successContainer: '#22361F',
  warning: '#EBA953',
  warningContainer: '#3A2E18',
  error: '#F2948A',
  errorContainer: '#3F2420',
  illustrationBackground: '#EFE9D6',
  scrim: '#000000',
  /** Behind controls that float over a photo or the camera, in both themes. */
  overlay: '#151A14B8',
  onOverlay: '#F0EADC',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#F4F0E4',
  surface: '#FFFDF7',
  surfaceVariant: '#EAE5D4',
  outline: '#D5CFBA',
  onSurface: '#1C2218',
  onSurfaceVariant: '#424A3B',
  onSurfaceMuted: '#5E6555',
  primaryText: '#775800',
  info: '#1A6089',
  infoContainer: '#DDEBF2',
  success: '#2E6A24',
  successContainer: '#DFEED6',
  warning: '#85500A',
  warningContainer: '#FBE9C8',
  error: '#A3301F',
  errorContainer: '#FADFD9',
};

export const THEME_COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };
export type ThemeName = keyof typeof THEME_COLORS;

export const TONES = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  info: { foreground: 'info', background: 'infoContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

/** For PDF documents, which are printed on white. */
export const PRINT_COLORS = {
  text: LIGHT_COLORS.onSurface,
  mutedText: LIGHT_COLORS.onSurfaceMuted,
  rule: LIGHT_COLORS.outline,
  band: LIGHT_COLORS.background,
  accent: LIGHT_COLORS.primary,
};
