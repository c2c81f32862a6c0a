import Mapbox, { type MapState } from '@rnmapbox/maps';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/i18n';
import { convertToCoordinates } from '@/lib/coordinates';
import { useReducedMotion, useTheme } from '@/theme';

import {
  MAX_MAP_ZOOM,
  type MapCamera,
  type MapMarkerProps,
  type MapService,
  type MapViewport,
  type MapViewProps,
} from '../map';

const CAMERA_ANIMATION_MS = 350;
const VIEWPORT_DEBOUNCE_MS = 120;
const STYLE_URLS = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

function createCameraStop({ center, zoom }: MapCamera): {
  centerCoordinate: [number, number];
  zoomLevel: number;
} {
  return { centerCoordinate: [center.lng, center.lat], zoomLevel: zoom };
}

function readViewport({ properties: { center, zoom, bounds } }: MapState): MapViewport {
  const southWest = convertToCoordinates(bounds.sw);
  const northEast = convertToCoordinates(bounds.ne);
  return {
    center: convertToCoordinates(center),
    zoom,
    bounds: [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
  };
}

function MapboxView({
  camera,
  interactive,
  onLoad,
  onLoadError,
  onViewportChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const { scheme } = useTheme();
  const language = useLanguage();
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const cameraRef = useRef<ComponentRef<typeof Mapbox.Camera>>(null);
  const viewportTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [initialStop] = useState(() => createCameraStop(camera));

  useEffect(() => {
    cameraRef.current?.setCamera({ ...createCameraStop(camera), animationDuration });
  }, [camera, animationDuration]);

  useEffect(() => () => clearTimeout(viewportTimer.current), []);

  // onMapIdle alone would be late on a poor connection, since it waits for every tile.
  function scheduleViewportChange(state: MapState): void {
    clearTimeout(viewportTimer.current);
    viewportTimer.current = setTimeout(
      () => onViewportChange?.(readViewport(state)),
      VIEWPORT_DEBOUNCE_MS,
    );
  }

  return (
    <Mapbox.MapView
      style={styles.map}
      styleURL={STYLE_URLS[scheme]}
      projection="mercator"
      // Mapbox has no Kreyòl labels.
      localizeLabels={{ locale: language === 'en' ? 'en' : 'fr' }}
      // A SurfaceView on Android ignores its parent's rounded corners and transitions.
      surfaceView={false}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      onDidFinishLoadingStyle={onLoad}
      onMapLoadingError={onLoadError}
      onCameraChanged={scheduleViewportChange}
      onMapIdle={scheduleViewportChange}
      onPress={({ geometry }) => onPress?.(convertToCoordinates(geometry.coordinates))}
    >
      <Mapbox.Camera ref={cameraRef} defaultSettings={initialStop} maxZoomLevel={MAX_MAP_ZOOM} />
      {children}
    </Mapbox.MapView>
  );
}

function MapboxMarker({ coordinates, children }: MapMarkerProps): ReactElement {
  return (
    <Mapbox.MarkerView allowOverlap coordinate={[coordinates.lng, coordinates.lat]}>
      {children}
    </Mapbox.MarkerView>
  );
}

async function configureMapbox(accessToken: string | undefined): Promise<void> {
  // On Android, creating a map without a token ends the app, and setTelemetryEnabled creates one.
  if (!accessToken?.startsWith('pk.')) throw new Error('accessToken must be a public "pk." token');
  await Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
}

/** Mapbox is configured when the first map is shown, so it does nothing until then. */
export function createMapboxService(accessToken: string | undefined): MapService {
  let configuration: Promise<void> | undefined;

  function ConfiguredMapView(props: MapViewProps): ReactElement | null {
    const [isConfigured, setIsConfigured] = useState(false);
    const reportLoadError = useEffectEvent(() => props.onLoadError());

    useEffect(() => {
      getConfiguration().then(
        () => setIsConfigured(true),
        () => reportLoadError(),
      );
    }, []);

    return isConfigured ? <MapboxView {...props} /> : null;
  }

  function getConfiguration(): Promise<void> {
    configuration ??= configureMapbox(accessToken);
    return configuration;
  }

  return { MapView: ConfiguredMapView, Marker: MapboxMarker };
}

const styles = StyleSheet.create({ map: { flex: 1 } });
