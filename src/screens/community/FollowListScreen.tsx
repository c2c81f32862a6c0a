import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { FollowableUserRow, useFollowList } from '@/features/follows';
import { UserList, useUserProfile } from '@/features/users';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme';

const RELATIONS = ['followers', 'following'] as const;

export function FollowListScreen({ navigation, route }: ScreenProps<'FollowList'>): ReactElement {
  const { t } = useTranslation('community');
  const { userId } = route.params;
  const [relation, setRelation] = useState(route.params.relation);
  const profile = useUserProfile(userId).data;
  const list = useFollowList(userId, relation);

  return (
    <Screen header={<StackHeader title={profile?.displayName} />}>
      <View style={styles.selector}>
        <SegmentedControl
          label={t('follows.listLabel')}
          options={RELATIONS.map((value) => ({ value, label: t(`follows.${value}`) }))}
          value={relation}
          onChange={setRelation}
        />
      </View>
      <UserList
        key={relation}
        list={list}
        renderRow={(user) => <FollowableUserRow user={user} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t(`follows.empty.${relation}`)}
            action={{
              label: t('search.title'),
              onPress: () => navigation.navigate('MemberSearch'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
