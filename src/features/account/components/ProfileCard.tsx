import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentUser } from '@/api';
import { Avatar, Card, CoverArt, IconButton, Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { createThemedStyles, radii, spacing } from '@/theme';

import { getHomeCity } from '../getHomeCity';

const AVATAR_SIZE = 80;

/** The signed-in user's header on the Profile tab. `children` are shown under the name. */
export function ProfileCard({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['profile', 'account']);
  const { formatCountry, formatMonthYear } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const user = useCurrentUser();
  const homeCity = getHomeCity(user);

  return (
    <Card padded={false}>
      <CoverArt category="other" seed={0} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.avatarRow}>
          <View style={styles.avatarRing}>
            <Avatar
              user={user}
              size={AVATAR_SIZE}
              onPress={() => navigation.navigate('MemberProfile', { userId: user.id })}
            />
          </View>
          <IconButton
            icon="pencil"
            label={t('account:editProfile.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
        <View>
          <Text role="heading" variant="title">
            {user.displayName}
          </Text>
          <Text color="foregroundSecondary">
            {homeCity
              ? `${homeCity.name}, ${formatCountry(homeCity.country)}`
              : t('memberSince', { date: formatMonthYear(user.createdAt) })}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { height: 88 },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  avatarRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -spacing.xxl,
  },
  avatarRing: {
    padding: spacing.xs,
    marginLeft: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
