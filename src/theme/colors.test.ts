import { colorsByScheme, tones, type ColorName, type ColorScheme } from './colors';
import { identityColors } from './identityColors';

const MIN_TEXT_CONTRAST = 5;
const MIN_GRAPHIC_CONTRAST = 3;

const SCHEMES: ColorScheme[] = ['light', 'dark'];
const SURFACES: ColorName[] = ['background', 'card', 'field'];

type ColorPair = [content: ColorName, background: ColorName];

function pairWithSurfaces(contents: ColorName[]): ColorPair[] {
  return contents.flatMap((content) => SURFACES.map((surface): ColorPair => [content, surface]));
}

const TEXT_PAIRS: ColorPair[] = [
  ...pairWithSurfaces([
    'foreground',
    'foregroundSecondary',
    'accent',
    'highlight',
    'error',
    'positive',
  ]),
  ...Object.values(tones)
    .filter((tone) => tone !== tones.scrim)
    .map(({ content, container }): ColorPair => [content, container]),
  ['onAccent', 'accent'],
  ['onAccent', 'accentPressed'],
  ['onAccent', 'favorite'],
  ['onGold', 'gold'],
];
const GRAPHIC_PAIRS = pairWithSurfaces(['outline', 'star', 'favorite']);

/** The WCAG 2 relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(SCHEMES)('the %s scheme', (scheme) => {
  const colors = colorsByScheme[scheme];

  test.each(TEXT_PAIRS)('%s text on %s has sufficient contrast', (content, background) => {
    const contrast = calculateContrast(colors[content], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('a %s graphic on %s has sufficient contrast', (content, background) => {
    const contrast = calculateContrast(colors[content], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each(identityColors)('initials on $fill have sufficient contrast', ({ fill }) => {
    expect(calculateContrast(colors.onScrim, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(identityColors)('the name color of $fill has sufficient contrast', (identityColor) => {
    const contrast = calculateContrast(identityColor[scheme], colors.card);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
