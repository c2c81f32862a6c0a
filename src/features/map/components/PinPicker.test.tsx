import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing';
import { createFakeMap } from '@/testing/fakeMap';

import { PinPicker } from './PinPicker';

async function movePinNorth() {
  const onChange = jest.fn();
  const { user } = await renderComponent(
    <PinPicker coordinates={{ lat: 18.5, lng: -72.3 }} onChange={onChange} />,
  );
  await user.press(screen.getByRole('button', { name: 'Move the pin' }));
  await fireEvent(screen.getByText(/Drag the map/).parent!, 'accessibilityAction', {
    nativeEvent: { actionName: 'moveNorth' },
  });
  return { user, onChange };
}

test('confirming reports the moved position', async () => {
  const { user, onChange } = await movePinNorth();

  await user.press(screen.getByRole('button', { name: 'Use this spot' }));

  expect(onChange).toHaveBeenCalledWith({ lat: expect.closeTo(18.5005, 6), lng: -72.3 });
});

test('closing discards the moved position', async () => {
  const { user, onChange } = await movePinNorth();

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(onChange).not.toHaveBeenCalled();
});

test('no spot can be confirmed on a map that failed to load', async () => {
  const { user } = await renderComponent(
    <PinPicker coordinates={{ lat: 18.5, lng: -72.3 }} onChange={jest.fn()} />,
    { services: { map: createFakeMap({ failsToLoad: true }) } },
  );

  await user.press(screen.getByRole('button', { name: 'Move the pin' }));

  expect(screen.getByText(/move the pin later/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use this spot' })).toBeNull();
});
