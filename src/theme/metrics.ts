export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 14, bubble: 18, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 54 } as const;
