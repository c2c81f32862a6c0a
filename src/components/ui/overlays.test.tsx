import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, ScrollView, TextInput, type HostInstance } from 'react-native';

import { createDeferred, renderComponent } from '@/testing';
import { selectMenuItem } from '@/testing/selectMenuItem';

import {
  confirmAndRun,
  ImageViewer,
  PopupMenu,
  requestConfirmation,
  Sheet,
  showToast,
  Text,
  TextField,
} from '.';

const CONFIRMATION = { title: 'Delete it?', message: 'It will be gone.', confirmLabel: 'Delete' };

function NoteSheet() {
  const [isVisible, setIsVisible] = useState(true);
  const [note, setNote] = useState('');
  return (
    <>
      <Text>Screen content</Text>
      <Sheet title="Note" visible={isVisible} onClose={() => setIsVisible(false)}>
        <TextField label="Text" value={note} onChangeText={setNote} />
      </Sheet>
    </>
  );
}

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Android calls the most recently added listener first. */
async function pressBackButton() {
  const listener = addBackListener.mock.lastCall?.[1] as () => boolean;
  await act(() => listener());
}

describe('Sheet', () => {
  test('hides the screen behind it from screen readers', async () => {
    await renderComponent(<NoteSheet />);

    expect(screen.queryByText('Screen content')).toBeNull();
  });

  test('returns the screen to screen readers when it closes', async () => {
    const { user } = await renderComponent(<NoteSheet />);

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });

  test('handles the escape gesture on a view that is not flattened', async () => {
    await renderComponent(<NoteSheet />);
    const [dialog] = screen.container.queryAll(
      ({ props }) => props.role === 'dialog' && props.collapsable === false,
    );

    await fireEvent(dialog!, 'accessibilityEscape');

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });

  test('keeps typed text whose state is outside of it', async () => {
    const { user } = await renderComponent(<NoteSheet />);

    await user.type(screen.getByLabelText('Text'), 'Mèsi');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Mèsi');
  });

  test('inherits no state from the sheet that it replaces', async () => {
    function PasswordSheets() {
      const [stepIndex, setStepIndex] = useState(0);
      return (
        <Sheet key={stepIndex} visible title="Step" onClose={() => setStepIndex(1)}>
          <TextField secureTextEntry label="Password" />
        </Sheet>
      );
    }
    const { user } = await renderComponent(<PasswordSheets />);
    await user.press(screen.getByRole('button', { name: 'Show password' }));

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  test('scrolls to the focused input when the keyboard shrinks it', async () => {
    const input: Pick<HostInstance, 'measureLayout'> = {
      measureLayout: (_content, onSuccess) => onSuccess(0, 300, 200, 54),
    };
    await renderComponent(<NoteSheet />);
    const scrollView = screen.getByTestId('sheet-scroll-view');
    await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 600 } } });
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input as HostInstance);

    await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 280 } } });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 268, animated: true });
  });
});

test('the back button closes one overlay at a time, from the top', async () => {
  await renderComponent(<NoteSheet />);
  await act(() => void requestConfirmation(CONFIRMATION));

  await pressBackButton();
  expect(screen.getByRole('heading')).toHaveTextContent('Note');

  await pressBackButton();
  expect(screen.queryByRole('heading')).toBeNull();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves requestConfirmation to %s', async (name, expectedAnswer) => {
  const { user } = await renderComponent(<Text>Screen content</Text>);
  const { answer } = await act(() => ({ answer: requestConfirmation(CONFIRMATION) }));

  await user.press(screen.getByRole('button', { name }));

  await expect(answer).resolves.toBe(expectedAnswer);
});

describe('confirmAndRun', () => {
  async function confirmAction(action: () => Promise<unknown>) {
    const { user } = await renderComponent(<Text>Screen content</Text>);
    await act(() => void confirmAndRun(CONFIRMATION, action));
    await user.press(screen.getByRole('button', { name: 'Delete' }));
  }

  test('shows progress while the action runs', async () => {
    await confirmAction(() => createDeferred().promise);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeBusy();
  });

  test('closes the dialog when the action succeeds', async () => {
    await confirmAction(() => Promise.resolve());

    expect(screen.queryByRole('heading')).toBeNull();
  });

  test('replaces the dialog with a message when the action fails', async () => {
    await confirmAction(() => Promise.reject(new Error('failure')));

    expect(screen.getByRole('status')).toHaveTextContent(/Something went wrong/);
    expect(screen.queryByRole('heading')).toBeNull();
  });

  test('leaves a newer dialog open when the action finishes', async () => {
    const result = createDeferred();
    await confirmAction(() => result.promise);
    await act(() => void requestConfirmation({ ...CONFIRMATION, title: 'Leave?' }));

    await act(async () => result.resolve(undefined));

    expect(screen.getByRole('heading')).toHaveTextContent('Leave?');
  });
});

test('a popup menu runs the chosen action', async () => {
  const onPress = jest.fn();
  await renderComponent(
    <PopupMenu actions={[{ label: 'Share', icon: 'share-outline', onPress }]} />,
  );

  await selectMenuItem('More options', 'Share');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a toast runs its action', async () => {
  const { user } = await renderComponent(<Text>Screen content</Text>);
  const onPress = jest.fn();
  await act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the image viewer changes the photo without a gesture', async () => {
  const sources = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }];
  const { user } = await renderComponent(
    <ImageViewer sources={sources} index={0} onClose={jest.fn()} />,
  );

  await user.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(screen.getByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});
