import { openSettings, sendIntent } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { getErrorMessage, useCurrentUser } from '@/api';
import { Banner, Button, Card, IconDisc, showToast, Text, useAnnouncement } from '@/components/ui';
import { useUpdateAccount } from '@/features/account';
import { LocalityPickerSheet, type Locality } from '@/features/localities';
import { useServices } from '@/services';
import type { LocationFailure } from '@/services/location';
import { spacing, useIsLargeText } from '@/theme';

import { startNearMe, useNearMeStore } from '../store/nearMeStore';

/** Explains a position read that is in progress or has failed. */
export function NearMeNotice(): ReactElement | null {
  const { t } = useTranslation('nearMe');
  const { status } = useNearMeStore();
  if (status === 'off' || status === 'located') return null;
  if (status === 'locating') return <Banner icon="lock-closed-outline" message={t('locating')} />;
  return <LocationFailureCard failure={status} />;
}

/** Android's location switch is not on the app's settings page. iOS offers no link to it. */
function openLocationSettings(failure: LocationFailure): Promise<void> {
  return failure === 'disabled' && Platform.OS === 'android'
    ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(openSettings)
    : openSettings();
}

function LocationFailureCard({ failure }: { failure: LocationFailure }): ReactElement {
  const { t } = useTranslation(['nearMe', 'common']);
  const { location } = useServices();
  const isLargeText = useIsLargeText();
  const hasHomeCity = useCurrentUser().homeLocalityId !== null;
  const title = t(`${failure}.title`);
  useAnnouncement(title);

  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        {!isLargeText && <IconDisc icon="location-outline" size={44} />}
        <View style={styles.texts}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="foregroundSecondary">
            {t(`${failure}.message`)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        {failure !== 'unavailable' && (
          <Button
            variant="tonal"
            size="compact"
            label={t('common:actions.openSettings')}
            onPress={() => void openLocationSettings(failure)}
            style={styles.action}
          />
        )}
        <Button
          variant="tonal"
          size="compact"
          label={t('common:actions.retry')}
          onPress={() => void startNearMe(location)}
          style={styles.action}
        />
      </View>
      {!hasHomeCity && <HomeCityPrompt />}
    </Card>
  );
}

function HomeCityPrompt(): ReactElement {
  const { t } = useTranslation('nearMe');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { mutate: updateAccount, isPending } = useUpdateAccount();

  function saveHomeCity({ localityId }: Locality): void {
    updateAccount(
      { homeLocalityId: localityId },
      { onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }) },
    );
  }

  return (
    <>
      <Text variant="caption" color="foregroundSecondary" style={styles.prompt}>
        {t('noHomeCity')}
      </Text>
      <Button
        size="compact"
        label={t('chooseCity')}
        loading={isPending}
        onPress={() => setIsPickerVisible(true)}
      />
      <LocalityPickerSheet
        mode="city"
        title={t('chooseCity')}
        visible={isPickerVisible}
        onSelect={saveHomeCity}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  explanation: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1, gap: 2 },
  prompt: { marginTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
