import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCurrentUser } from '@/api';
import { Banner, EmptyState } from '@/components/ui';
import { useAccountToggle } from '@/features/account';

export function VisibilityBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('community');
  const { value: isVisible, setValue: setIsVisible } = useAccountToggle('chatVisible');
  if (isVisible) return null;

  return (
    <Banner
      icon="eye-off-outline"
      message={t('nearby.invisible')}
      action={{ label: t('nearby.turnOnVisibility'), onPress: () => setIsVisible(true) }}
      style={style}
    />
  );
}

/** `inline` gives a banner, which leaves the Community tab's space to the forum. */
export function ActiveNearbyEmptyState({ inline = false }: { inline?: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const { navigate } = useNavigation();
  const Notice = inline ? Banner : EmptyState;

  return useCurrentUser().homeCity ? (
    <Notice
      icon="people-outline"
      title={t('nearby.emptyTitle')}
      message={t('nearby.emptyMessage')}
      action={{ label: t('search.title'), onPress: () => navigate('MemberSearch') }}
    />
  ) : (
    <Notice
      icon="home-outline"
      title={t('nearby.noCityTitle')}
      message={t('nearby.noCityMessage')}
      action={{ label: t('nearby.setCity'), onPress: () => navigate('EditProfile') }}
    />
  );
}
