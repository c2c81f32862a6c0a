import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { selectNearby } from '@/features/near-me';
import type { Bounds, Coordinates } from '@/lib/coordinates';
import type { MapViewport } from '@/services/map';

import {
  createPinsQueryOptions,
  type ListingPins,
  type SearchCriteria,
} from '../api/listingRequests';

const NO_PINS: ListingPins = { items: [], clusters: [] };

interface MapPins extends ListingPins {
  query: UseQueryResult<ListingPins>;
  /** Every match, in or out of the viewport. */
  focusPoints: Coordinates[];
  setViewport: (viewport: MapViewport) => void;
}

/** Widens the viewport to a grid of half tiles, so that a small pan repeats no request. */
function snapBounds({ bounds: [west, south, east, north], zoom }: MapViewport): Bounds {
  const step = 180 / 2 ** Math.floor(zoom);
  const roundDown = (degrees: number): number => Math.floor(degrees / step) * step;
  return [roundDown(west), roundDown(south), roundDown(east) + step, roundDown(north) + step];
}

/** One request covers every match. Only when the server clusters them is the viewport requested. */
export function useMapPins(criteria: SearchCriteria): MapPins {
  const { position } = criteria;
  const [bounds, setBounds] = useState<Bounds>();
  const query = useQuery({
    ...createPinsQueryOptions(criteria),
    placeholderData: keepPreviousData,
    // New pins move the camera, which returning to the app must not do.
    refetchOnWindowFocus: false,
  });
  const allPins = useMemo(() => {
    const pins = query.data ?? NO_PINS;
    return position ? { items: selectNearby(pins.items, position), clusters: [] } : pins;
  }, [query.data, position]);
  const focusPoints = useMemo(() => [...allPins.items, ...allPins.clusters], [allPins]);

  const isClustered = allPins.clusters.length > 0;
  const { data: visiblePins } = useQuery({
    ...createPinsQueryOptions(criteria, bounds),
    placeholderData: keepPreviousData,
    enabled: isClustered,
  });

  function setViewport(viewport: MapViewport): void {
    // A viewport around the nearby pins says too much about the position to be sent later.
    if (!position) setBounds(snapBounds(viewport));
  }

  return {
    ...(isClustered && visiblePins ? visiblePins : allPins),
    query,
    focusPoints,
    setViewport,
  };
}
