export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER = 6;
export const TOUCH_TARGET = 44;
export const ICON = { sm: 16, md: 22, lg: 40 } as const;

/** Keeps content to a readable column on a tablet. */
export const COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;

/** How far text may grow where its box cannot: the tab bar, the map's controls and a chart's axes. */
export const FIXED_BOX_TEXT_SCALE = 1.2;
