import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from './actions';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionStateProps extends Pick<
  EmptyStateProps,
  'icon' | 'title' | 'message' | 'compact'
> {
  /** The way to continue without the permission. */
  alternative: Action;
}

export function PermissionState({ alternative, ...props }: PermissionStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('actions.openSettings'), onPress: () => void openSettings() }}
      secondaryAction={alternative}
    />
  );
}
