import { CameraView, type CameraType } from 'expo-camera';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, IconButton, PressableScale, showToast, useSetFocusTarget } from '@/components/ui';
import { radii, spacing } from '@/theme';

const SHUTTER_SIZE = 76;

interface ViewfinderProps {
  initialFacing: CameraType;
  onConfirm: (uri: string) => void;
  onClose: () => void;
}

export function Viewfinder({ initialFacing, onConfirm, onClose }: ViewfinderProps): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const cameraRef = useRef<CameraView>(null);
  const setFocusTarget = useSetFocusTarget();
  const [facing, setFacing] = useState(initialFacing);
  const [canCapture, setCanCapture] = useState(false);
  const [capturedUri, setCapturedUri] = useState<string>();

  function reportCameraError(): void {
    showToast({ tone: 'error', message: t('camera.failed') });
    onClose();
  }

  async function capturePhoto(): Promise<void> {
    setCanCapture(false);
    try {
      const picture = await cameraRef.current?.takePictureAsync();
      setCapturedUri(picture?.uri);
      setCanCapture(true);
    } catch {
      reportCameraError();
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.fill}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          flash="auto"
          onCameraReady={() => setCanCapture(true)}
          onMountError={reportCameraError}
          style={styles.fill}
        />
        {capturedUri ? (
          <Image
            accessible
            source={capturedUri}
            alt={t('camera.preview')}
            contentFit="contain"
            style={[StyleSheet.absoluteFill, styles.screen]}
          />
        ) : null}
      </View>
      {capturedUri ? (
        <View style={styles.controls}>
          <Button
            variant="secondary"
            label={t('camera.retake')}
            onPress={() => setCapturedUri(undefined)}
            style={styles.reviewButton}
          />
          <Button
            label={t('camera.confirm')}
            onPress={() => onConfirm(capturedUri)}
            style={styles.reviewButton}
          />
        </View>
      ) : (
        <View style={styles.controls}>
          <IconButton
            variant="plain"
            color="onScrim"
            icon="close"
            label={t('common:actions.close')}
            onPress={onClose}
          />
          <PressableScale
            ref={setFocusTarget}
            haptic
            aria-label={t('camera.capture')}
            disabled={!canCapture}
            onPress={capturePhoto}
            style={[styles.shutter, !canCapture && styles.disabled]}
          >
            <View style={styles.shutterDisc} />
          </PressableScale>
          <IconButton
            variant="plain"
            color="onScrim"
            icon="camera-reverse-outline"
            label={t('camera.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  fill: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-around',
    gap: spacing.md,
    minHeight: SHUTTER_SIZE + 2 * spacing.lg,
    padding: spacing.lg,
  },
  reviewButton: { flexGrow: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: 'white',
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: 'white' },
  disabled: { opacity: 0.4 },
});
