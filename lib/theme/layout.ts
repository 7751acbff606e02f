export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, button: 14, card: 18, sheet: 28, pill: 999 } as const;

/** The smallest touch target, in points. */
export const MIN_TOUCH_SIZE = 44;

/** The horizontal padding inside a sheet. */
export const SHEET_GUTTER = 20;

/** The `boxShadow` of anything that floats over the map. Its light rim shows in the dark theme. */
export const FLOATING_SHADOW =
  '0 0 0 1px rgba(255, 255, 255, 0.13), 0 2px 10px rgba(0, 0, 0, 0.16)';
