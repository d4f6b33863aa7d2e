export const SPACING = { tiny: 4, small: 8, gap: 10, medium: 14, screen: 20, large: 28 } as const;
export const RADII = {
  paper: 4,
  small: 8,
  input: 14,
  card: 16,
  dialog: 20,
  sheet: 24,
  tabBar: 28,
  round: 999,
} as const;
export const BORDER_WIDTHS = { regular: 1, selected: 1.5 } as const;
export const ICON_SIZES = { tiny: 12, small: 16, medium: 20, large: 26, huge: 40 } as const;
export const SHADOWS = {
  floating: '0 6px 18px rgba(20, 10, 40, 0.18)',
  paper: '0 2px 6px rgba(20, 10, 40, 0.22)',
} as const;

export const TOUCH_TARGET_SIZE = 44;
/** Visible height of header buttons and chips, which sit inside a full touch target. */
export const COMPACT_CONTROL_SIZE = 36;
/** Forms and sheets stop growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const TABLET_MIN_WIDTH = 700;
export const FADE_DURATION_MS = 200;
