import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { Icon, Text } from '@/components/ui';
import { REASON_ICONS } from '@/features/reports';
import { formatUserName } from '@/features/users';
import { useFormatters } from '@/i18n';
import { spacing, useIsLargeText } from '@/theme';

import { formatAccountAge } from '../../texts';
import { ReporterMenu } from './ReporterMenu';
import { SnapshotQuote } from './SnapshotQuote';

interface ReportRowProps {
  groupId: string;
  report: Schemas['QueuedReport'];
  /** The chat messages that the reporter received. */
  messages: Schemas['SnapshotMessage'][];
  onSelectByReporter: (reporterId: string) => void;
}

export function ReportRow({
  groupId,
  report,
  messages,
  onSelectByReporter,
}: ReportRowProps): ReactElement {
  const { t } = useTranslation(['moderation', 'reports']);
  const { formatDateTime, formatRelativeTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const { reporter, reason, note } = report;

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
      {messages.map((message) => (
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingVertical: spacing.xs },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  reason: { flexShrink: 1 },
  note: { marginTop: spacing.xs },
});
