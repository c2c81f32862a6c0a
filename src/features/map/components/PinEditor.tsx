import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, EmptyState, Screen, StackHeader, Text } from '@/components/ui';
import { wrapLongitude, type Coordinates } from '@/lib/coordinates';
import type { MapCamera } from '@/services/map';
import { brandColors, spacing } from '@/theme';

import { STREET_ZOOM } from '../camera';
import { CenterPin } from './CenterPin';
import { MapSurface } from './MapSurface';
import type { PinAppearance } from './PinDisc';
import { ZoomButtons } from './ZoomButtons';

export const EDITABLE_PIN: PinAppearance = { icon: 'storefront', color: brandColors.blue };

/** About 50 m. */
const STEP_DEGREES = 0.0005;
const STEPS = [
  { name: 'moveNorth', lat: STEP_DEGREES, lng: 0 },
  { name: 'moveSouth', lat: -STEP_DEGREES, lng: 0 },
  { name: 'moveEast', lat: 0, lng: STEP_DEGREES },
  { name: 'moveWest', lat: 0, lng: -STEP_DEGREES },
] as const;

interface PinEditorProps {
  initialCoordinates: Coordinates;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

export function PinEditor({
  initialCoordinates,
  onConfirm,
  onClose,
}: PinEditorProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const [targetCamera, setTargetCamera] = useState({
    center: initialCoordinates,
    zoom: STREET_ZOOM,
  });
  const [{ center, zoom }, setCurrentCamera] = useState<MapCamera>(targetCamera);
  const [isMapLoaded, setIsMapLoaded] = useState(false);

  function moveCamera(camera: MapCamera): void {
    setTargetCamera(camera);
    setCurrentCamera(camera);
  }

  function moveByStep(actionName: string): void {
    const step = STEPS.find(({ name }) => name === actionName);
    if (step)
      moveCamera({ center: { lat: center.lat + step.lat, lng: center.lng + step.lng }, zoom });
  }

  function confirmPosition(): void {
    onConfirm({ lat: center.lat, lng: wrapLongitude(center.lng) });
    onClose();
  }

  return (
    <Screen
      headerBar
      header={<StackHeader title={t('picker.title')} backIcon="close" onBack={onClose} />}
      footer={
        isMapLoaded && (
          <>
            <View
              accessible
              accessibilityActions={STEPS.map(({ name }) => ({ name, label: t(`picker.${name}`) }))}
              onAccessibilityAction={({ nativeEvent }) => moveByStep(nativeEvent.actionName)}
            >
              <Text variant="caption" color="foregroundSecondary" align="center">
                {t('picker.hint')}
              </Text>
            </View>
            <Button label={t('picker.confirm')} onPress={confirmPosition} />
          </>
        )
      }
    >
      <MapSurface
        interactive
        camera={targetCamera}
        onLoad={() => setIsMapLoaded(true)}
        onViewportChange={setCurrentCamera}
        onPress={(coordinates) => moveCamera({ center: coordinates, zoom })}
        overlay={
          <>
            <CenterPin {...EDITABLE_PIN} />
            <ZoomButtons camera={{ center, zoom }} onChange={moveCamera} />
          </>
        }
        renderFailure={(retry) => (
          <ScrollView contentContainerStyle={styles.failure}>
            <EmptyState
              icon="map-outline"
              title={t('failureTitle')}
              message={t('picker.failureMessage')}
              action={{ label: t('common:actions.retry'), onPress: retry }}
              secondaryAction={{ label: t('common:actions.close'), onPress: onClose }}
            />
          </ScrollView>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 1, paddingHorizontal: spacing.lg } });
