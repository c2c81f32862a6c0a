import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon } from '@/components/ui';
import type { TabParamList } from '@/lib/routes';
import { spacing } from '@/theme';

import { TabSlot } from './TabSlot';

const TAB_ICONS = {
  Directory: 'storefront',
  Community: 'people',
  Messages: 'chatbubble',
  Profile: 'person-circle',
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function TabButton({
  name,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation('navigation');
  const label = t(`tabs.${name}`);

  return (
    <TabSlot
      role="tab"
      label={label}
      aria-label={unreadCount > 0 ? t('tabWithUnread', { label, count: unreadCount }) : label}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        color={isSelected ? 'accent' : 'foregroundSecondary'}
        size={26}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} tone="favorite" />
      </View>
    </TabSlot>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg,
    width: 48,
    alignItems: 'flex-start',
  },
});
