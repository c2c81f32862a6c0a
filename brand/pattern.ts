import { createHash } from 'node:crypto';

import type { PatternPalette } from '../src/theme/brandColors';

const TILE_SIZE = 100;

// Each motif is a path in a TILE_SIZE square: quarter circle, leaf, half circles, teeth, diamond.
const MOTIF_PATHS = [
  'M0 0H100A100 100 0 0 1 0 100Z',
  'M0 0A100 100 0 0 1 100 100A100 100 0 0 1 0 0Z',
  'M0 50A50 50 0 0 1 100 50ZM0 100A50 50 0 0 1 100 100Z',
  'M0 100 25 0 50 100 75 0 100 100Z',
  'M50 6 94 50 50 94 6 50ZM38 50a12 12 0 1 0 24 0a12 12 0 1 0-24 0Z',
];
const ROTATIONS = [0, 90, 180, 270];

interface Tile {
  path: string;
  rotation: number;
  background: string;
  foreground: string;
}

export interface PatternOptions {
  palette: PatternPalette;
  columnCount: number;
  rowCount: number;
  seed: string;
}

/** Selects a candidate by hashing `key`, so that every run writes the same images. */
function selectCandidate<Candidate>(candidates: readonly Candidate[], key: string): Candidate {
  const hash = createHash('sha256').update(key).digest().readUInt32BE();
  const candidate = candidates[hash % candidates.length];
  if (candidate === undefined) throw new Error(`candidates is empty for key ${key}`);
  return candidate;
}

/** A tile shares neither its motif nor its background with the tiles to its left and above. */
function createTiles({ palette, columnCount, rowCount, seed }: PatternOptions): Tile[] {
  const tiles: Tile[] = [];
  for (let index = 0; index < columnCount * rowCount; index += 1) {
    const key = `${seed}:${index}`;
    const neighbors = [tiles[index - 1], tiles[index - columnCount]];
    const paths = MOTIF_PATHS.filter((path) => neighbors.every((tile) => tile?.path !== path));
    const backgrounds = palette.filter((color) =>
      neighbors.every((tile) => tile?.background !== color),
    );
    const background = selectCandidate(backgrounds, `${key}:background`);
    const foregrounds = palette.filter((color) => color !== background);
    tiles.push({
      path: selectCandidate(paths, `${key}:path`),
      rotation: selectCandidate(ROTATIONS, `${key}:rotation`),
      background,
      foreground: selectCandidate(foregrounds, `${key}:foreground`),
    });
  }
  return tiles;
}

/** Draws a grid of geometric tiles, after the painted panels of Haiti's tap-tap buses. */
export function createPatternSvg(options: PatternOptions): string {
  const { columnCount, rowCount } = options;
  const elements = createTiles(options).map(({ path, rotation, background, foreground }, index) => {
    const x = (index % columnCount) * TILE_SIZE;
    const y = Math.floor(index / columnCount) * TILE_SIZE;
    return `<g transform="translate(${x} ${y}) rotate(${rotation} 50 50)">
      <rect width="${TILE_SIZE}" height="${TILE_SIZE}" fill="${background}"/>
      <path d="${path}" fill="${foreground}" fill-rule="evenodd"/>
    </g>`;
  });
  const viewBox = `0 0 ${columnCount * TILE_SIZE} ${rowCount * TILE_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${elements.join('')}</svg>`;
}
