export const brandColors = {
  blue: '#1746C8',
  red: '#E0234E',
  gold: '#F2C65C',
  navy: '#0B2470',
} as const;

export type PatternPalette = readonly [base: string, bright: string, light: string, dark: string];

export const categoryPalettes = {
  restaurant: ['#C8321F', '#F08A24', '#FFD166', '#7A1C2B'],
  salon: ['#8E2C8E', '#F0609E', '#FFD0DF', '#4A1A6B'],
  professional_service: [brandColors.blue, '#4FA3F7', brandColors.gold, brandColors.navy],
  shop: ['#0B7A5B', '#4CC38A', '#FFE08A', '#08483C'],
  other: [brandColors.blue, brandColors.red, brandColors.gold, brandColors.navy],
} as const satisfies Record<string, PatternPalette>;

export type PaletteName = keyof typeof categoryPalettes;
