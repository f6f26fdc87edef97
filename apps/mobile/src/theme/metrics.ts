export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, field: 14, lg: 16, card: 22, sheet: 28, pill: 999 } as const;

export const coverWidths = { thumbnail: 36, row: 48, result: 56, rail: 92, header: 132 } as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 180, normal: 220, slow: 260 } as const;

export const MIN_TARGET_SIZE = 44;
export const FIELD_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 62;
export const DISABLED_OPACITY = 0.45;
export const PRESSED_OPACITY = 0.65;
