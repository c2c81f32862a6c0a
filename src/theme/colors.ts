const light = {
  background: '#F4F6FB',
  card: '#FFFFFF',
  field: '#EBEFF8',
  divider: '#DDE3F0',
  outline: '#7A86A3',
  foreground: '#0B1633',
  foregroundSecondary: '#4F5B78',
  accent: '#1746C8',
  accentPressed: '#10349A',
  accentContainer: '#E5ECFF',
  onAccent: '#FFFFFF',
  highlight: '#7D5700',
  highlightContainer: '#FFF3D1',
  star: '#B87A00',
  favorite: '#C8173F',
  error: '#B8202E',
  errorContainer: '#FDECEE',
  positive: '#0E7141',
  positiveContainer: '#E4F6EC',
  backdrop: 'rgba(7, 15, 36, 0.5)',
  scrim: 'rgba(7, 15, 36, 0.82)',
  onScrim: '#FFFFFF',
  gold: '#F2C65C',
  onGold: '#0B1633',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Colors = {
  background: '#070F24',
  card: '#101B38',
  field: '#1A274A',
  divider: '#233259',
  outline: '#6B7BA6',
  foreground: '#EFF3FC',
  foregroundSecondary: '#A9B6D6',
  accent: '#86ABFF',
  accentPressed: '#6D95F0',
  accentContainer: '#162A5C',
  onAccent: '#06153D',
  highlight: '#F2C65C',
  highlightContainer: '#33290F',
  star: '#F2C65C',
  favorite: '#FF7F9B',
  error: '#FF9098',
  errorContainer: '#3A1720',
  positive: '#62DB9B',
  positiveContainer: '#0E3024',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  scrim: light.scrim,
  onScrim: light.onScrim,
  gold: light.gold,
  onGold: light.onGold,
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light, dark };

/** A text color and the tinted fill behind it, for badges, banners and icon discs. */
export const tones = {
  accent: { content: 'accent', container: 'accentContainer' },
  highlight: { content: 'highlight', container: 'highlightContainer' },
  positive: { content: 'positive', container: 'positiveContainer' },
  error: { content: 'error', container: 'errorContainer' },
  neutral: { content: 'foregroundSecondary', container: 'field' },
  scrim: { content: 'onScrim', container: 'scrim' },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;
