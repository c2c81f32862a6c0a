import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button and presses it, without the real-time delay of `userEvent.press`. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
