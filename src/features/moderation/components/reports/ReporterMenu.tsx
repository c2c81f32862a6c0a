import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, type Schemas } from '@/api';
import { confirmAndRun, IconButton, showActionSheet, showToast } from '@/components/ui';
import { spacing } from '@/theme';

import { createSuspensionPrompt } from '../../texts';

interface ReporterMenuProps {
  reporter: Schemas['Reporter'];
  onSelectByReporter: (reporterId: string) => void;
}

export function ReporterMenu({ reporter, onSelectByReporter }: ReporterMenuProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { id, displayName: name } = reporter;

  async function suspendReporter(): Promise<void> {
    const isSuspended = await confirmAndRun(createSuspensionPrompt(reporter), () =>
      api.post('/moderation/users/{id}/suspend', { path: { id } }),
    );
    if (isSuspended) showToast({ tone: 'success', message: t('outcomes.suspend') });
  }

  function showReporterActions(): void {
    showActionSheet({
      title: t('reporter.title', { name }),
      actions: [
        {
          label: t('reporter.selectReports'),
          icon: 'checkmark-done-outline',
          onPress: () => onSelectByReporter(id),
        },
        {
          label: t('reporter.openProfile'),
          icon: 'person-outline',
          onPress: () => navigation.navigate('MemberProfile', { userId: id }),
        },
        {
          label: t('reporter.suspend'),
          icon: 'ban-outline',
          destructive: true,
          onPress: suspendReporter,
        },
      ],
    });
  }

  return (
    <View style={styles.menu}>
      <IconButton
        variant="plain"
        color="foregroundSecondary"
        icon="ellipsis-horizontal"
        label={t('reporter.title', { name })}
        onPress={showReporterActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { marginVertical: -spacing.xs, marginHorizontal: -spacing.sm },
});
