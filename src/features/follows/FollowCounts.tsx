import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { useUserProfile } from '@/features/users';
import { useFormatters } from '@/i18n';
import { createThemedStyles, radii, spacing } from '@/theme';

const UNKNOWN_COUNT = '–';

export function FollowCounts({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('community');
  const { formatNumber } = useFormatters();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const profile = useUserProfile(userId).data;
  const counts = [
    { relation: 'followers', count: profile?.followerCount },
    { relation: 'following', count: profile?.followingCount },
  ] as const;

  return (
    <View style={styles.row}>
      {counts.map(({ relation, count }) => (
        <PressableScale
          key={relation}
          onPress={() => navigate('FollowList', { userId, relation })}
          style={styles.tile}
        >
          <Text variant="heading">
            {count === undefined ? UNKNOWN_COUNT : formatNumber(count, 0)}
          </Text>
          <Text variant="caption" color="foregroundSecondary">
            {t(`follows.${relation}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
}));
