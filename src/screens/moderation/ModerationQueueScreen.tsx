import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/api';
import { IconButton, Screen, StackHeader } from '@/components/ui';
import {
  BulkDismissBar,
  PendingListingList,
  ReportGroupList,
  SectionChips,
  useQueueCounts,
  useReportSelection,
  VerificationList,
} from '@/features/moderation';

const SECTIONS = ['reports', 'listings', 'verificationRequests'] as const;

export function ModerationQueueScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const counts = useQueueCounts().data;
  const selection = useReportSelection();
  const [section, setSection] = useState(SECTIONS.find((name) => counts?.[name]) ?? 'reports');
  const hasSelection = section === 'reports' && selection.selectedIds.length > 0;
  const nextSection = SECTIONS.find((name) => name !== section && counts?.[name]);
  const nextAction = nextSection && {
    label: t('nextSection', { name: t(`sections.${nextSection}`) }),
    onPress: (): void => setSection(nextSection),
  };

  // A decision can change what any other screen shows. One refresh on leaving covers them all.
  useEffect(() => () => void queryClient.invalidateQueries(), []);

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          actions={
            <IconButton
              icon="time-outline"
              label={t('history.title')}
              onPress={() => navigation.navigate('ModerationLog')}
            />
          }
        />
      }
      footer={hasSelection && <BulkDismissBar selection={selection} />}
    >
      <SectionChips sections={SECTIONS} counts={counts} value={section} onChange={setSection} />
      {section === 'reports' && <ReportGroupList selection={selection} nextAction={nextAction} />}
      {section === 'listings' && <PendingListingList nextAction={nextAction} />}
      {section === 'verificationRequests' && <VerificationList nextAction={nextAction} />}
    </Screen>
  );
}
