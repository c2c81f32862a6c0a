import Mapbox from '@rnmapbox/maps';
import { render, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapViewProps } from '../map';
import { createMapboxService } from './map';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    setAccessToken: jest.fn(async () => null),
    setTelemetryEnabled: jest.fn(),
    MapView: jest.fn(({ children }) => children),
    MarkerView: jest.fn(({ children }) => children),
    Camera: function Camera({ ref }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return null;
    },
  };
});

const JACMEL = { lat: 18.23, lng: -72.53 };
const mockedMapbox = jest.mocked(Mapbox);

async function renderMap(accessToken = 'pk.test') {
  const { MapView, Marker } = createMapboxService(accessToken);
  const props = {
    camera: { center: JACMEL, zoom: 14 },
    interactive: true,
    onLoad: jest.fn(),
    onLoadError: jest.fn(),
    onViewportChange: jest.fn(),
  } satisfies MapViewProps;
  const { rerender } = await render(
    <MapView {...props}>
      <Marker coordinates={JACMEL}>
        <View />
      </Marker>
    </MapView>,
  );
  return {
    ...props,
    setCamera: (camera: MapViewProps['camera']) => rerender(<MapView {...props} camera={camera} />),
  };
}

function getMapboxProps() {
  return mockedMapbox.MapView.mock.lastCall![0];
}

test('the token is set, then telemetry is turned off, then the map mounts', async () => {
  await renderMap();

  const { setAccessToken, setTelemetryEnabled, MapView } = mockedMapbox;
  const callOrder = [setAccessToken, setTelemetryEnabled, MapView].map(
    ({ mock }) => mock.invocationCallOrder[0]!,
  );
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(callOrder[0]).toBeLessThan(callOrder[1]!);
  expect(callOrder[1]).toBeLessThan(callOrder[2]!);
});

test.each(['', 'sk.secret'])(
  'the token "%s" gives a load error and no map',
  async (accessToken) => {
    const { onLoadError } = await renderMap(accessToken);

    expect(onLoadError).toHaveBeenCalled();
    expect(mockedMapbox.MapView).not.toHaveBeenCalled();
  },
);

test('a marker passes its longitude first', async () => {
  await renderMap();

  expect(mockedMapbox.MarkerView.mock.lastCall![0].coordinate).toEqual([-72.53, 18.23]);
});

test('a new camera moves the map', async () => {
  const { setCamera } = await renderMap();

  await setCamera({ center: { lat: 19.76, lng: -72.2 }, zoom: 9 });

  expect(mockSetCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ centerCoordinate: [-72.2, 19.76], zoomLevel: 9 }),
  );
});

test('a camera change is reported with its bounds as west, south, east, north', async () => {
  const { onViewportChange } = await renderMap();

  getMapboxProps().onCameraChanged!({
    properties: {
      center: [-72.53, 18.23],
      bounds: { sw: [-73, 18], ne: [-72, 19] },
      zoom: 8,
      heading: 0,
      pitch: 0,
    },
    gestures: { isGestureActive: false },
  });

  await waitFor(() =>
    expect(onViewportChange).toHaveBeenCalledWith({
      center: JACMEL,
      zoom: 8,
      bounds: [-73, 18, -72, 19],
    }),
  );
});

test('a style that fails to load is reported', async () => {
  const { onLoadError } = await renderMap();

  getMapboxProps().onMapLoadingError!();

  expect(onLoadError).toHaveBeenCalled();
});
