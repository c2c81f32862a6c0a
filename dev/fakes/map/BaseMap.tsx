import { memo, useId, useMemo, type ReactElement } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { MapCamera } from '@/services/map';
import { useTheme } from '@/theme';

import { createLandPath, type Size } from './geography';

const MIN_STREET_GRID_ZOOM = 10;
// The coastlines are accurate to about a kilometer, which would put waterfront streets at sea.
const MAX_COASTLINE_ZOOM = 12;

const PALETTES = {
  light: {
    water: '#BFD9F5',
    land: '#F1EFE8',
    border: '#B9C2D4',
    street: '#FFFFFF',
    park: '#D5E8CC',
  },
  dark: {
    water: '#0A1530',
    land: '#1C294B',
    border: '#3A4B7A',
    street: '#2B3B68',
    park: '#1A3A44',
  },
};

/** Real coastlines and borders. The street grid is a pattern, not data. */
export const BaseMap = memo(function BaseMap({
  camera,
  size,
}: {
  camera: MapCamera;
  size: Size;
}): ReactElement {
  const palette = PALETTES[useTheme().scheme];
  const patternId = useId();
  const landPath = useMemo(
    () =>
      camera.zoom < MAX_COASTLINE_ZOOM
        ? createLandPath(camera, size)
        : `M-1 -1H${size.width + 1}V${size.height + 1}H-1Z`,
    [camera, size],
  );
  const gridScale = Math.min(2 ** ((camera.zoom - 14) / 2), 2);

  return (
    <Svg {...size} aria-hidden>
      <Defs>
        <Pattern
          id={patternId}
          width={336}
          height={240}
          patternUnits="userSpaceOnUse"
          patternTransform={`rotate(-14) scale(${gridScale})`}
        >
          <Path d="M84 45h56v60h-56zM252 165h56v30h-56z" fill={palette.park} />
          <Path
            d="M0 15h336M0 45h336M0 75h84M140 75h196M0 105h336M0 165h336M0 195h336M0 225h336M84 0v240M140 0v240M252 0v240M308 0v240"
            stroke={palette.street}
            strokeWidth={3}
          />
          <Path d="M0 135h336M28 0v240M196 0v240" stroke={palette.street} strokeWidth={7} />
        </Pattern>
      </Defs>
      <Rect {...size} fill={palette.water} />
      <Path
        d={landPath}
        fill={palette.land}
        stroke={palette.border}
        strokeWidth={0.7}
        strokeLinejoin="round"
      />
      {camera.zoom >= MIN_STREET_GRID_ZOOM && <Path d={landPath} fill={`url(#${patternId})`} />}
    </Svg>
  );
});
