import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';

import type { RootStackParamList, RouteName } from '@/lib/routes';

type StackState = StackNavigationState<RootStackParamList>;

interface OpenPayload {
  name: RouteName;
  params?: object;
  pop?: boolean;
}

/**
 * Opening the route that is already on top does nothing, so a double tap opens it once. The same
 * screen with other params is pushed rather than reused, and the tabs are never duplicated.
 */
export function overrideStackRouter<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (action.type !== 'NAVIGATE' && action.type !== 'PUSH') {
        return router.getStateForAction(state, action, options);
      }

      const { name, params, pop } = action.payload as OpenPayload;
      if (pop || name === 'Tabs') {
        const popAction = { ...action, type: 'NAVIGATE', payload: { name, params, pop: true } };
        return router.getStateForAction(state, popAction, options);
      }

      const topRoute = state.routes[state.index];
      const isOnTop =
        topRoute?.name === name && JSON.stringify(topRoute.params) === JSON.stringify(params);
      return isOnTop
        ? state
        : router.getStateForAction(state, { ...action, type: 'PUSH' }, options);
    },
  };
}
