import { renderHook } from '@testing-library/react-native';
import { Dimensions, type ViewInstance } from 'react-native';

import { useScrollIntoView } from './scrollIntoView';

test('a tall view scrolls until its bottom is half a window below the top', async () => {
  const scrollTo = jest.fn();
  const view: Pick<ViewInstance, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, 100, 320, 2000),
  };
  const { result } = await renderHook(() =>
    useScrollIntoView({ current: { scrollTo } }, { current: {} as ViewInstance }, 16),
  );

  result.current(view as ViewInstance);

  const expectedOffset = 2100 - Dimensions.get('window').height / 2;
  expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: true });
});
