import {
  CommonActions,
  StackActions,
  StackRouter,
  type NavigationAction,
} from '@react-navigation/native';

import { overrideStackRouter } from './stackRouter';

const options = { routeNames: ['Tabs', 'Thread'], routeParamList: {}, routeGetIdList: {} };

function listRouteNamesAfter(...actions: NavigationAction[]): string[] {
  const baseRouter = StackRouter({}) as unknown as Parameters<typeof overrideStackRouter>[0];
  const router = { ...baseRouter, ...overrideStackRouter(baseRouter) };
  let state = router.getInitialState(options);
  for (const action of actions) {
    state = router.getRehydratedState(
      router.getStateForAction(state, action, options) ?? state,
      options,
    );
  }
  return state.routes.map((route) => route.name);
}

test.each([
  CommonActions.navigate('Thread', { threadId: 'a' }),
  StackActions.push('Thread', { threadId: 'a' }),
])('a repeated $type action opens the screen once', (action) => {
  expect(listRouteNamesAfter(action, action)).toEqual(['Tabs', 'Thread']);
});

test('the same screen with other params is pushed', () => {
  const routeNames = listRouteNamesAfter(
    CommonActions.navigate('Thread', { threadId: 'a' }),
    CommonActions.navigate('Thread', { threadId: 'b' }),
  );

  expect(routeNames).toEqual(['Tabs', 'Thread', 'Thread']);
});

test('opening the tabs returns to the existing ones', () => {
  const routeNames = listRouteNamesAfter(
    CommonActions.navigate('Thread', { threadId: 'a' }),
    CommonActions.navigate('Tabs', { screen: 'Messages' }),
  );

  expect(routeNames).toEqual(['Tabs']);
});
