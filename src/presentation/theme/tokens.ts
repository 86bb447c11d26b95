export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  row: 52,
  tabBar: 60,
  /** The widest that a column of text or controls grows on a tablet. */
  contentMaxWidth: 720,
  gridMaxWidth: 1120,
  sheetMaxWidth: 560,
} as const;

export const DURATIONS_MS = { press: 100, imageFade: 180, sheetEnter: 260, sheetExit: 200 } as const;

export const OPACITIES = { pressed: 0.6, disabled: 0.45 } as const;

export const SHADOWS = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.24)',
} as const;

export const GRID_TILE = { targetWidth: 185, imageAspectRatio: 1.28 } as const;
