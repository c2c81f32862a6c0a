import { geoArea, geoBounds, geoMercator, geoPath, type GeoProjection } from 'd3-geo';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';

import { convertToCoordinates, type Bounds, type Coordinates } from '@/lib/coordinates';
import { MAP_TILE_SIZE, type MapCamera } from '@/services/map';

const MIN_DETAILED_ZOOM = 5;

type Topology = Parameters<typeof feature>[0];

export interface Size {
  width: number;
  height: number;
}

interface LandPolygon {
  polygon: Polygon;
  bounds: Bounds;
}

const polygonsByTopology = new Map<Topology, LandPolygon[]>();

function extractPolygons(topology: Topology): LandPolygon[] {
  const countries = feature(topology, topology.objects.countries!) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return (
    countries.features
      .flatMap(({ geometry }) =>
        geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
      )
      .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
      // A few small islands are wound backwards, and would cover the rest of the globe.
      .filter((polygon) => geoArea(polygon) < 2 * Math.PI)
      .map((polygon) => ({ polygon, bounds: geoBounds(polygon).flat() as Bounds }))
  );
}

function getLandPolygons(zoom: number): LandPolygon[] {
  // With require, each file is evaluated on first use.
  const topology: Topology =
    zoom < MIN_DETAILED_ZOOM
      ? require('world-atlas/countries-110m.json')
      : require('world-atlas/countries-10m.json');
  const polygons = polygonsByTopology.get(topology) ?? extractPolygons(topology);
  polygonsByTopology.set(topology, polygons);
  return polygons;
}

export function createProjection(
  { center, zoom }: MapCamera,
  { width, height }: Size,
): GeoProjection {
  return geoMercator()
    .center([center.lng, center.lat])
    .scale((MAP_TILE_SIZE * 2 ** zoom) / (2 * Math.PI))
    .translate([width / 2, height / 2])
    .clipExtent([
      [-8, -8],
      [width + 8, height + 8],
    ]);
}

export function unprojectPoint(projection: GeoProjection, x: number, y: number): Coordinates {
  return convertToCoordinates(projection.invert?.([x, y]) ?? []);
}

export function getVisibleBounds(camera: MapCamera, size: Size): Bounds {
  const projection = createProjection(camera, size);
  const halfSpan = (180 * size.width) / (MAP_TILE_SIZE * 2 ** camera.zoom);
  const south = unprojectPoint(projection, 0, size.height).lat;
  const north = unprojectPoint(projection, 0, 0).lat;
  return [camera.center.lng - halfSpan, south, camera.center.lng + halfSpan, north];
}

/** The SVG path of the countries that `camera` shows. */
export function createLandPath(camera: MapCamera, size: Size): string {
  const [viewWest, viewSouth, viewEast, viewNorth] = getVisibleBounds(camera, size);
  const createPath = geoPath(createProjection(camera, size)).digits(1);
  return getLandPolygons(camera.zoom)
    .filter(({ bounds: [west, south, east, north] }) => {
      const isInColumn = west > east || (west <= viewEast && east >= viewWest);
      return isInColumn && south <= viewNorth && north >= viewSouth;
    })
    .map(({ polygon }) => createPath(polygon))
    .join('');
}
