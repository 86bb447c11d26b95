/** Colors that sit on photos, so they do not follow the theme. */
const PHOTO_COLORS = {
  photoBackground: '#000000',
  photoOverlay: 'rgba(0, 0, 0, 0.62)',
  onPhoto: '#FFFFFF',
  transparent: 'rgba(0, 0, 0, 0)',
};

export const LIGHT_COLORS = {
  ...PHOTO_COLORS,
  background: '#EFF3EC',
  surface: '#FCFDFB',
  surfaceVariant: '#E6EBE3',
  divider: '#DDE3DA',
  outline: '#7A887E',
  textPrimary: '#15211A',
  textSecondary: '#56655B',
  primary: '#1A6B46',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDEDE0',
  warning: '#7A5300',
  warningContainer: '#FBF1D6',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE9E7',
  backdrop: 'rgba(0, 0, 0, 0.52)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...PHOTO_COLORS,
  background: '#0E1712',
  surface: '#1A261F',
  surfaceVariant: '#27352C',
  divider: '#2A382F',
  outline: '#72837A',
  textPrimary: '#EEF4EF',
  textSecondary: '#9FB0A5',
  primary: '#72D4A1',
  onPrimary: '#08140D',
  primaryContainer: '#1F3D2D',
  warning: '#F3D27A',
  warningContainer: '#332B12',
  error: '#F6A39C',
  onError: '#2A0B09',
  errorContainer: '#3A1C1A',
  backdrop: 'rgba(0, 0, 0, 0.68)',
};
