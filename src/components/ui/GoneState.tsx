import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface GoneStateProps {
  title?: string;
  message?: string;
  onBack?: () => void;
}

export function GoneState({ title, message, onBack }: GoneStateProps): ReactElement {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={title ?? t('goneTitle')}
      message={message ?? t('goneMessage')}
      action={{ label: t('goBack'), onPress: onBack ?? navigation.goBack }}
    />
  );
}
