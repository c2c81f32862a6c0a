import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@/testing';

import { Button, ImageViewer, requestConfirmation, Sheet, showActionSheet } from '.';

const CONFIRMATION = { title: 'Delete it?', message: 'It will be gone.', confirmLabel: 'Yes' };

function NoteScreen() {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <Sheet title="Note" visible={isVisible} onClose={() => setIsVisible(false)}>
        <Button label="Delete" onPress={() => requestConfirmation(CONFIRMATION)} />
      </Sheet>
    </>
  );
}

/** Supplies `currentTarget`, as React Native does and Testing Library does not. */
async function activateButton(name: string) {
  const button = screen.getByRole('button', { name });
  await fireEvent(button, 'press', { currentTarget: button });
}

async function expectFocus(expectedProps: object) {
  await waitFor(() => {
    const [view, eventType] =
      jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall ?? [];
    expect(eventType).toBe('focus');
    expect((view as unknown as { props: object }).props).toMatchObject(expectedProps);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an opened sheet focuses its title', async () => {
  await renderComponent(<NoteScreen />);

  await activateButton('Open');

  await expectFocus({ role: 'heading', children: 'Note' });
});

test('a closed sheet returns the focus to the button that opened it', async () => {
  await renderComponent(<NoteScreen />);
  await activateButton('Open');

  await activateButton('Close');

  await expectFocus({ accessibilityLabel: 'Open' });
});

test('a dialog over a sheet focuses its own title', async () => {
  await renderComponent(<NoteScreen />);
  await activateButton('Open');

  await activateButton('Delete');

  await expectFocus({ role: 'heading', children: 'Delete it?' });
});

test('a closed dialog returns the focus to its button in the sheet', async () => {
  await renderComponent(<NoteScreen />);
  await activateButton('Open');
  await activateButton('Delete');

  await activateButton('Cancel');

  await expectFocus({ accessibilityLabel: 'Delete' });
});

test('an action sheet without a title focuses its first action', async () => {
  const actions = ['Copy', 'Forward'].map((label) => ({
    label,
    icon: 'add' as const,
    onPress: jest.fn(),
  }));
  await renderComponent(<NoteScreen />);

  await act(() => showActionSheet({ actions }));

  await expectFocus({ accessibilityLabel: 'Copy' });
});

test('the image viewer focuses its photo', async () => {
  const sources = [{ uri: 'file:///1.jpg' }];

  await renderComponent(<ImageViewer sources={sources} index={0} onClose={jest.fn()} />);

  await expectFocus({ 'aria-label': 'Photo 1 of 1' });
});
