import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useUnreadTotal } from '@/features/chat';
import type { TabParamList } from '@/lib/routes';
import { createThemedStyles, spacing } from '@/theme';

import { AddButton } from './AddButton';
import { TabButton } from './TabButton';

const ADD_BUTTON_INDEX = 2;
// iOS has no trait for "tablist" or "tab". VoiceOver announces the children of a "tabbar" as tabs.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unreadCount = useUnreadTotal();

  const tabButtons = state.routes.map((route, index) => {
    const isSelected = index === state.index;

    function selectTab(): void {
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    }

    return (
      <TabButton
        key={route.key}
        name={route.name as keyof TabParamList}
        isSelected={isSelected}
        unreadCount={route.name === 'Messages' ? unreadCount : 0}
        onPress={selectTab}
      />
    );
  });

  const safeAreaPadding = {
    paddingBottom: Math.max(insets.bottom, spacing.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      accessibilityRole={BAR_ROLE}
      // View flattening would make the tabs native siblings of the bar instead of its children.
      collapsable={false}
      style={[styles.bar, safeAreaPadding]}
    >
      {tabButtons.slice(0, ADD_BUTTON_INDEX)}
      <AddButton />
      {tabButtons.slice(ADD_BUTTON_INDEX)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
