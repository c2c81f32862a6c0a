import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface CrashScreenProps {
  onRetry: () => void;
  onBack?: () => void;
}

/** It also renders outside `UiProvider` and the navigator, so it depends on neither. */
export function CrashScreen({ onRetry, onBack }: CrashScreenProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const styles = useStyles();
  useAnnouncement(t('crashTitle'));

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          tone="error"
          title={t('crashTitle')}
          message={t('crashMessage')}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
          secondaryAction={onBack && { label: t('goBack'), onPress: onBack }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
