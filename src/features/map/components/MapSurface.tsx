import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services';
import type { MapViewProps } from '@/services/map';
import { createThemedStyles } from '@/theme';

import { MapProgress } from './MapProgress';

const LOAD_TIMEOUT_MS = 30_000;

interface MapSurfaceProps extends Omit<MapViewProps, 'onLoad' | 'onLoadError'> {
  /** Drawn over the map once it has loaded. */
  overlay?: ReactNode;
  onLoad?: () => void;
  renderFailure: (retry: () => void) => ReactElement;
}

/** The map service's view with its loading and failure states. It fills its parent. */
export function MapSurface({
  overlay,
  onLoad,
  renderFailure,
  ...mapProps
}: MapSurfaceProps): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices().map;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const handleLoad = useCallback(() => {
    setStatus('loaded');
    onLoad?.();
  }, [onLoad]);
  // A tile that fails after the style has loaded leaves the map usable.
  const handleLoadError = useCallback(
    () => setStatus((current) => (current === 'loading' ? 'failed' : current)),
    [],
  );

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(handleLoadError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, handleLoadError]);

  useEffect(() => {
    if (status !== 'failed') return;
    return onlineManager.subscribe((isOnline) => isOnline && setStatus('loading'));
  }, [status]);

  if (status === 'failed') return renderFailure(() => setStatus('loading'));
  return (
    <View style={styles.surface}>
      <MapView {...mapProps} onLoad={handleLoad} onLoadError={handleLoadError} />
      {status === 'loaded' ? overlay : <MapProgress />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.field },
}));
