import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '@/components/ui';
import {
  ActionLogList,
  HiddenItemList,
  SectionChips,
  SuspendedUserList,
} from '@/features/moderation';

const SECTIONS = ['actions', 'hiddenItems', 'suspendedUsers'] as const;

export function ModerationLogScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('actions');

  return (
    <Screen header={<StackHeader title={t('history.title')} />}>
      <SectionChips sections={SECTIONS} value={section} onChange={setSection} />
      {section === 'actions' && <ActionLogList />}
      {section === 'hiddenItems' && <HiddenItemList />}
      {section === 'suspendedUsers' && <SuspendedUserList />}
    </Screen>
  );
}
