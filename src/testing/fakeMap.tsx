import { useEffect } from 'react';
import { View } from 'react-native';

import type { MapService, MapViewProps } from '@/services/map';

/** A map without tiles that renders every marker and reports the whole world as its viewport. */
export function createFakeMap({ failsToLoad = false } = {}): MapService {
  function MapView({ camera, onLoad, onLoadError, onViewportChange, children }: MapViewProps) {
    useEffect(() => (failsToLoad ? onLoadError() : onLoad()), [onLoad, onLoadError]);
    useEffect(() => {
      onViewportChange?.({ ...camera, bounds: [-180, -90, 180, 90] });
      // eslint-disable-next-line react-hooks/exhaustive-deps -- Only a camera change moves a map.
    }, [camera]);
    return <View>{children}</View>;
  }

  return { MapView, Marker: ({ children }) => children };
}
