import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dismissSessionNotice } from '@/api';
import { Button, IconDisc, Sheet, Text } from '@/components/ui';
import { spacing } from '@/theme';

export function AccountRestoredSheet(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Sheet visible title={t('restored.title')} onClose={dismissSessionNotice}>
      <View style={styles.message}>
        <IconDisc icon="shield-checkmark-outline" tone="positive" />
        <Text align="center">{t('restored.message')}</Text>
      </View>
      <Button label={t('common:actions.continue')} onPress={dismissSessionNotice} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.lg, padding: spacing.sm },
});
