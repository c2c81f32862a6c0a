import type { Schemas } from '@/api';
import type { IconName } from '@/components/ui';

export const REASONS = ['spam', 'harassment', 'false_info', 'other'] as const;

export const REASON_ICONS: Record<Schemas['ReportReason'], IconName> = {
  spam: 'megaphone-outline',
  harassment: 'hand-left-outline',
  false_info: 'alert-circle-outline',
  other: 'ellipsis-horizontal-circle-outline',
};
