import type { ViewProps } from 'react-native';

import type { Action } from '@/components/ui';

/** Offers the actions of a gesture to screen readers. */
export function createAccessibilityActions(
  actions: Action[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
