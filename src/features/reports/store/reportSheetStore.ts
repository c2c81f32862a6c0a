import { create } from 'zustand';

import type { Schemas } from '@/api';
import { registerUserStore } from '@/lib/userData';

export interface ReportTarget {
  targetType: Schemas['ReportTargetType'];
  targetId: string | number;
}

export const useReportSheetStore = create<{ target: ReportTarget | null }>(() => ({
  target: null,
}));

registerUserStore(useReportSheetStore);

export function openReportSheet(target: ReportTarget): void {
  useReportSheetStore.setState({ target });
}

export function closeReportSheet(): void {
  useReportSheetStore.setState({ target: null });
}
