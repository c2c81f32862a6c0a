import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, PagedList, Screen, StackHeader } from '@/components/ui';
import { ListingRowSkeletons, StaleDataBanner } from '@/features/listings';
import { OwnReviewCard, useOwnReviews } from '@/features/reviews';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme';

export function MyReviewsScreen({ navigation }: ScreenProps<'MyReviews'>): ReactElement {
  const { t } = useTranslation('reviews');
  const { query, items } = useOwnReviews();

  return (
    <Screen header={<StackHeader title={t('own.title')} />}>
      <PagedList
        query={query}
        gap={spacing.md}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <OwnReviewCard review={item} />}
        ListHeaderComponent={
          items.length > 0 ? <StaleDataBanner query={query} style={styles.banner} /> : null
        }
        contentContainerStyle={styles.list}
        skeleton={<ListingRowSkeletons />}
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

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  banner: { marginBottom: spacing.md },
});
