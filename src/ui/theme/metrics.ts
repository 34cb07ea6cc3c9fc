export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, page: 20 } as const;

export const radii = { tile: 13, field: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, field: 52, row: 62, tile: 40, tabBar: 64 } as const;

export const shadows = {
  card: '0 2px 10px rgba(31, 40, 35, 0.04)',
  floating: '0 8px 24px rgba(16, 23, 19, 0.14)',
} as const;
