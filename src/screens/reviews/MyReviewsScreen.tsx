import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeletons, EmptyState, PagedList, Screen, StackHeader } from '@/components/ui';
import { OwnReviewCard, useOwnReviews } from '@/features/reviews';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme';

export function MyReviewsScreen({ navigation }: ScreenProps<'MyReviews'>): ReactElement {
  const { t } = useTranslation('reviews');
  const { query } = useOwnReviews();

  return (
    <Screen header={<StackHeader title={t('own.title')} />}>
      <PagedList
        query={query}
        gap={spacing.md}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <OwnReviewCard review={item} />}
        skeleton={<CardSkeletons />}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('own.emptyTitle')}
            message={t('own.emptyMessage')}
            action={{
              label: t('own.browse'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
