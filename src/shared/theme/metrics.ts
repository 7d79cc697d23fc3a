export const spacing = {none: 0, tiny: 4, small: 8, gutter: 12, card: 16, large: 24} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {card: 28, field: 24, tile: 16, pill: 999} as const;

export const TOUCH_TARGET_SIZE = 48;

export const TABLET_MIN_WIDTH = 720;

/** Maximum content widths: `form` keeps lines readable, `page` suits lists, `wide` two columns. */
export const contentWidths = {form: 560, page: 860, wide: 1100} as const;
