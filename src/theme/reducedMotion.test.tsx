import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { makeMutable, withTiming } from 'react-native-reanimated';

import { ReducedMotionProvider, useReducedMotion } from './reducedMotion';

async function changeSystemSetting(isReduced: boolean) {
  const addEventListener = AccessibilityInfo.addEventListener as jest.Mock;
  const [, listener] = addEventListener.mock.calls.find(([name]) => name === 'reduceMotionChanged');
  await act(async () => listener(isReduced));
}

test.each([true, false])('useReducedMotion follows a change to %s', async (isReduced) => {
  const { result } = await renderHook(useReducedMotion, { wrapper: ReducedMotionProvider });
  await changeSystemSetting(!isReduced);

  await changeSystemSetting(isReduced);

  expect(result.current).toBe(isReduced);
});

test.each([
  ['ends at once', true, 1],
  ['starts from its initial value', false, 0],
])('an animation %s after a change to %s', async (_description, isReduced, expectedValue) => {
  await renderHook(useReducedMotion, { wrapper: ReducedMotionProvider });
  await changeSystemSetting(!isReduced);
  await changeSystemSetting(isReduced);
  const opacity = makeMutable(0);

  opacity.set(withTiming(1, { duration: 1 }));

  expect(opacity.get()).toBe(expectedValue);
});
