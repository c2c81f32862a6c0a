import { useState } from 'react';

import { api, type CursorPage, type CursorQuery, type Schemas } from '@/api';

import { moderationKeys } from '../api/moderationKeys';
import { useQueueQuery } from './queries';

type ReportGroup = Schemas['ReportGroup'];

/** The most ids that one dismissal request accepts. */
const MAX_SELECTION_SIZE = 100;

export interface ReportSelection {
  list: CursorQuery<CursorPage<ReportGroup>>;
  selectedIds: string[];
  isAllSelected: boolean;
  toggleGroup: (groupId: string) => void;
  /** Replaces the selection with the loaded groups that match. */
  selectGroups: (isSelected: (group: ReportGroup) => boolean) => void;
}

/** The open report groups, and those of them that are selected for dismissal. */
export function useReportSelection(): ReportSelection {
  const list = useQueueQuery<CursorPage<ReportGroup>>(moderationKeys.reports, (options) =>
    api.get('/moderation/reports', options),
  );
  const [storedIds, setStoredIds] = useState<string[]>([]);
  const selectedIds = list.items.map(({ id }) => id).filter((id) => storedIds.includes(id));

  function selectGroups(isSelected: (group: ReportGroup) => boolean): void {
    const groups = list.items.filter(isSelected).slice(0, MAX_SELECTION_SIZE);
    setStoredIds(groups.map(({ id }) => id));
  }

  function toggleGroup(groupId: string): void {
    selectGroups(({ id }) =>
      id === groupId ? !selectedIds.includes(id) : selectedIds.includes(id),
    );
  }

  const isAllSelected = selectedIds.length === Math.min(list.items.length, MAX_SELECTION_SIZE);
  return { list, selectedIds, isAllSelected, toggleGroup, selectGroups };
}
