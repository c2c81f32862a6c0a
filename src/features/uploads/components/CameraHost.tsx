import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Overlay, PermissionState, Sheet } from '@/components/ui';

import {
  cancelCapture,
  refreshCameraPermission,
  resolveCapture,
  useCameraStore,
} from '../store/cameraStore';
import { Viewfinder } from './Viewfinder';

/** Serves the camera requests of `pickImages`. The app mounts it once. */
export function CameraHost(): ReactElement | null {
  const { t } = useTranslation('uploads');
  const { request, isPermissionGranted } = useCameraStore();
  useEffect(() => cancelCapture, []);

  if (!request) return null;
  if (!isPermissionGranted) return <PermissionDeniedSheet />;
  return (
    <Overlay label={t('camera.title')} onRequestClose={cancelCapture}>
      <Viewfinder
        initialFacing={request.facing}
        onConfirm={(uri) => resolveCapture({ outcome: 'captured', uri })}
        onClose={cancelCapture}
      />
    </Overlay>
  );
}

function PermissionDeniedSheet(): ReactElement {
  const { t } = useTranslation('uploads');

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshCameraPermission();
    });
    return () => subscription.remove();
  }, []);

  return (
    <Sheet visible title={t('camera.title')} onClose={cancelCapture}>
      <PermissionState
        compact
        icon="camera-outline"
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
        alternative={{
          label: t('chooseFromLibrary'),
          onPress: () => resolveCapture({ outcome: 'library_requested' }),
        }}
      />
    </Sheet>
  );
}
