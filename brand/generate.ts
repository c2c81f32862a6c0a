import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { brandColors, categoryPalettes } from '../src/theme/brandColors';
import { colorsByScheme } from '../src/theme/colors';
import { createPatternSvg, type PatternOptions } from './pattern';

const MARK_PATH = path.join(__dirname, 'mark.svg');
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const COVER_NUMBERS = [1, 2, 3];
const TRANSPARENT = '#00000000';

interface MarkOptions {
  imageSize: number;
  markSize: number;
  background?: string;
  /** CSS that recolors the `pin` and `petals` classes of the SVG. */
  stylesheet?: string;
}

async function writeMark(fileName: string, options: MarkOptions): Promise<void> {
  const { imageSize, markSize, background, stylesheet } = options;
  const margin = (imageSize - markSize) / 2;
  await sharp(MARK_PATH, { svg: { stylesheet } })
    .resize(markSize)
    .flatten(background ? { background } : false)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: background ?? TRANSPARENT,
    })
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function writePattern(
  fileName: string,
  width: number,
  options: PatternOptions,
): Promise<void> {
  await sharp(Buffer.from(createPatternSvg(options)))
    .resize(width)
    .png({ palette: true, colors: 16, dither: 0, compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function writeMarks(): Promise<void> {
  const background = brandColors.blue;
  await writeMark('icon.png', { imageSize: 1024, markSize: 700, background });
  await writeMark('mark-tile.png', { imageSize: 288, markSize: 196, background });
  await writeMark('splash-icon.png', { imageSize: 768, markSize: 512 });
  // Android masks an adaptive icon to the central 66 of its 108 units.
  await writeMark('adaptive-icon.png', { imageSize: 1024, markSize: 480 });
  // A themed icon keeps only the alpha channel, so the pin becomes an outline.
  await writeMark('adaptive-icon-monochrome.png', {
    imageSize: 1024,
    markSize: 480,
    stylesheet: '.pin { fill: none; stroke: white; stroke-width: 4 } .petals { fill: white }',
  });
  for (const [scheme, colors] of Object.entries(colorsByScheme)) {
    await writeMark(`mark-pin-${scheme}.png`, {
      imageSize: 144,
      markSize: 144,
      stylesheet: `.pin { fill: ${colors.accent} } .petals { fill: ${colors.onAccent} }`,
    });
  }
}

async function writePatterns(): Promise<void> {
  await writePattern('welcome-pattern.png', 1200, {
    palette: categoryPalettes.other,
    columnCount: 5,
    rowCount: 3,
    seed: 'welcome',
  });
  for (const [category, palette] of Object.entries(categoryPalettes)) {
    for (const coverNumber of COVER_NUMBERS) {
      const seed = `${category}-${coverNumber}`;
      await writePattern(`covers/${seed}.png`, 900, { palette, columnCount: 6, rowCount: 5, seed });
    }
  }
}

async function generateAssets(): Promise<void> {
  await mkdir(path.join(OUTPUT_DIRECTORY, 'covers'), { recursive: true });
  await writeMarks();
  await writePatterns();
}

void generateAssets();
