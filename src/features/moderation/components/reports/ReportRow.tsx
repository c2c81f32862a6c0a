import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, type Schemas } from '@/api';
import { confirmAndRun, Icon, IconButton, showActionSheet, showToast, Text } from '@/components/ui';
import { REASON_ICONS } from '@/features/reports';
import { useFormatters } from '@/i18n';
import { spacing, useIsLargeText } from '@/theme';

import { createSuspensionPrompt, formatAccountAge, formatUserName } from '../../texts';
import { SnapshotQuote } from './SnapshotQuote';

interface ReportRowProps {
  groupId: string;
  report: Schemas['QueuedReport'];
  onSelectByReporter: (reporterId: string) => void;
}

export function ReportRow({ groupId, report, onSelectByReporter }: ReportRowProps): ReactElement {
  const { t } = useTranslation(['moderation', 'reports']);
  const { formatDateTime, formatRelativeTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const { reporter, reason, note, snapshot } = report;

  return (
    <>
      <View style={styles.row}>
        {!isLargeText && <Icon name={REASON_ICONS[reason]} color="foregroundSecondary" />}
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text variant="bodyStrong" style={styles.reason}>
              {t(`reports:reasons.${reason}`)}
            </Text>
            <Text variant="caption" color="foregroundSecondary">
              {formatRelativeTime(report.createdAt)}
            </Text>
          </View>
          {reporter && <ReporterCaption reporter={reporter} />}
          {note ? <Text style={styles.note}>{t('reports.note', { note })}</Text> : null}
        </View>
        {reporter && !reporter.isDeleted && (
          <ReporterMenu reporter={reporter} onSelectByReporter={onSelectByReporter} />
        )}
      </View>
      {snapshot.messages.map((message) => (
        <SnapshotQuote
          key={message.id}
          groupId={groupId}
          content={message}
          caption={t('reports.messageCaption', { time: formatDateTime(message.createdAt) })}
        />
      ))}
    </>
  );
}

function ReporterCaption({ reporter }: { reporter: Schemas['Reporter'] }): ReactElement {
  const { t } = useTranslation('moderation');
  const accountAge = formatAccountAge(reporter.accountCreatedAt);
  return (
    <Text variant="caption" color="foregroundSecondary">
      {t('captionPair', { first: formatUserName(reporter), second: accountAge ?? '' })}
      {!accountAge && (
        <Text variant="captionStrong" color="highlight">
          {t('accountAge.new')}
        </Text>
      )}
    </Text>
  );
}

function ReporterMenu({
  reporter,
  onSelectByReporter,
}: Pick<ReportRowProps, 'onSelectByReporter'> & { reporter: Schemas['Reporter'] }): ReactElement {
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
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingVertical: spacing.xs },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  reason: { flexShrink: 1 },
  note: { marginTop: spacing.xs },
  menu: { marginVertical: -spacing.xs, marginHorizontal: -spacing.sm },
});
