import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Badge, Button, Card, CheckIndicator, PressableScale } from '@/components/ui';
import { formatUserName } from '@/features/users';
import { createThemedStyles, sizes, spacing } from '@/theme';

import { cardStyles } from '../cardStyles';
import { UserHeader } from '../UserHeader';
import { ReportDecisionButtons } from './ReportDecisionButtons';
import { ReportedListingDetails } from './ReportedListingDetails';
import { ReportRow } from './ReportRow';
import { SnapshotQuote } from './SnapshotQuote';

const COLLAPSED_REPORT_COUNT = 3;

interface ReportGroupCardProps {
  group: Schemas['ReportGroup'];
  isSelected: boolean;
  onToggle: () => void;
  onSelectByReporter: (reporterId: string) => void;
}

export function ReportGroupCard({
  group,
  isSelected,
  onToggle,
  onSelectByReporter,
}: ReportGroupCardProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownReports = isExpanded ? group.reports : group.reports.slice(0, COLLAPSED_REPORT_COUNT);
  const target = t(`targets.${group.targetType}`);
  const isListing = group.targetType === 'listing';
  const parentTitle = group.reports[0]?.snapshot.parentTitle;

  return (
    <Card style={[cardStyles.body, isSelected && styles.selected]}>
      <UserHeader
        user={group.author}
        caption={parentTitle ? t('captionPair', { first: target, second: parentTitle }) : target}
        trailing={
          <PressableScale
            haptic
            role="checkbox"
            aria-label={t('selection.item', { target, name: formatUserName(group.author) })}
            aria-checked={isSelected}
            onPress={onToggle}
            style={styles.checkbox}
          >
            <CheckIndicator shape="round" checked={isSelected} />
          </PressableScale>
        }
      />
      {listVersions(group.reports).map(({ id, snapshot }, index) => (
        <SnapshotQuote
          key={id}
          groupId={group.id}
          content={snapshot}
          caption={index > 0 ? t('reports.editedVersion') : undefined}
        />
      ))}
      {isListing && <ReportedListingDetails group={group} />}
      <View style={styles.badges}>
        <Badge tone="error" icon="flag" label={t('reports.count', { count: group.reportCount })} />
        {group.autoHidden && (
          <Badge tone="highlight" icon="eye-off" label={t('reports.autoHidden')} />
        )}
      </View>
      <View style={styles.reports}>
        {shownReports.map((report) => (
          <ReportRow
            key={report.id}
            groupId={group.id}
            report={report}
            messages={isListing ? [] : report.snapshot.messages}
            onSelectByReporter={onSelectByReporter}
          />
        ))}
        {shownReports.length < group.reports.length && (
          <Button
            variant="text"
            size="compact"
            label={t('common:actions.seeAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <ReportDecisionButtons group={group} />
    </Card>
  );
}

/** The reports whose snapshot differs from the one before. */
function listVersions(reports: Schemas['QueuedReport'][]): Schemas['QueuedReport'][] {
  const versionKeys = reports.map(({ snapshot: { title, text, stars, imageIds } }) =>
    JSON.stringify([title, text, stars, imageIds]),
  );
  return reports.filter((_, index) => versionKeys[index] !== versionKeys[index - 1]);
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { borderColor: colors.accent },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reports: { gap: spacing.xs, marginTop: -spacing.xs },
}));
