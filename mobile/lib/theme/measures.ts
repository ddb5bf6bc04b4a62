export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, hero: 24, section: 32 } as const;
export const radius = { sm: 8, md: 12, card: 16, button: 18, sheet: 28, pill: 999 } as const;
export const size = { target: 44, button: 52, chip: 32, row: 60, tabBar: 68, page: 560 } as const;
export const durationMs = { push: 260, sheet: 320, sheetFall: 180 } as const;
