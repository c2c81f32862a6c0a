import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/theme';

import type { ReportSelection } from '../../hooks/useReportSelection';
import { QueueList, type SectionProps } from '../QueueList';
import { ReportGroupCard } from './ReportGroupCard';

interface ReportGroupListProps extends SectionProps {
  selection: ReportSelection;
}

export function ReportGroupList({ selection, nextAction }: ReportGroupListProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { list, selectedIds, isAllSelected, toggleGroup, selectGroups } = selection;

  function selectByReporter(reporterId: string): void {
    selectGroups(({ reports }) => reports.some(({ reporter }) => reporter?.id === reporterId));
  }

  return (
    <QueueList
      section="reports"
      list={list}
      nextAction={nextAction}
      header={
        <View style={styles.header}>
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            color="foregroundSecondary"
          >
            {t('reports.order')}
          </Text>
          <Button
            variant="text"
            size="compact"
            label={t(isAllSelected ? 'selection.clear' : 'selection.selectAll')}
            onPress={() => selectGroups(() => !isAllSelected)}
            style={styles.selectButton}
          />
        </View>
      }
      renderCard={(group) => (
        <ReportGroupCard
          group={group}
          isSelected={selectedIds.includes(group.id)}
          onToggle={() => toggleGroup(group.id)}
          onSelectByReporter={selectByReporter}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  selectButton: { marginHorizontal: -spacing.sm },
});
