export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { sm: 5, md: 10, lg: 20, round: 999 } as const;

export const widths = {
  dialog: 440,
  /** Forms and lists stop growing here on a tablet. */
  readable: 640,
  /** From this window width, a list and its detail sit side by side. */
  twoColumns: 720,
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** The margin between a screen's edge and its content. */
export const GUTTER = space.xl;

export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.16)';
