import type { ComponentType, ReactElement, ReactNode } from 'react';

import type { Bounds, Coordinates } from '@/lib/coordinates';

/** The width of the world, in points, at zoom 0. */
export const MAP_TILE_SIZE = 512;
export const MAX_MAP_ZOOM = 18;

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapViewProps {
  /** The map moves to `camera` whenever it is a new object. */
  camera: MapCamera;
  interactive: boolean;
  onLoad: () => void;
  /** May be called several times, and also after `onLoad` when a tile fails. */
  onLoadError: () => void;
  /** Called after the camera has stopped moving. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (coordinates: Coordinates) => void;
  /** The service's markers. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  /** Centered on `coordinates`. */
  children: ReactElement;
}

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
}
