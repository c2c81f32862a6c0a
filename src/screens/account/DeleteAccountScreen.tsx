import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  confirmAndRun,
  IconDisc,
  ListRow,
  RowGroup,
  ScrollScreen,
  StackHeader,
  Text,
} from '@/components/ui';
import { deleteAccount, RESTORATION_PERIOD_DAYS } from '@/features/account';
import { useFormatters } from '@/i18n';
import { spacing } from '@/theme';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  const purgeDate = formatDate(moment().add(RESTORATION_PERIOD_DAYS, 'days').toDate());
  const confirmation = {
    title: t('deletion.confirmTitle'),
    message: t('deletion.confirmMessage', { date: purgeDate }),
    confirmLabel: t('deletion.confirm'),
    cancelLabel: t('deletion.cancel'),
    destructive: true,
  };

  return (
    <ScrollScreen
      header={<StackHeader />}
      footer={
        <Button
          variant="destructive"
          label={t('deletion.submit')}
          onPress={() => confirmAndRun(confirmation, deleteAccount)}
        />
      }
    >
      <View style={styles.intro}>
        <IconDisc icon="trash-outline" tone="error" />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t('deletion.title')}
        </Text>
        <Text color="foregroundSecondary" align="center">
          {t('deletion.subtitle')}
        </Text>
      </View>
      <RowGroup>
        <ListRow icon="person-remove-outline" title={t('deletion.profile')} />
        <ListRow icon="storefront-outline" title={t('deletion.listings')} />
        <ListRow icon="chatbubbles-outline" title={t('deletion.messages')} />
      </RowGroup>
      <Banner icon="time-outline" message={t('deletion.gracePeriod', { date: purgeDate })} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
