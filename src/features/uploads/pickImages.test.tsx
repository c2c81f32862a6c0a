import { act, screen } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';

import { renderComponent } from '@/testing';
import { mockPickedImages } from '@/testing/builders/uploads';

import { CameraHost, pickImages } from '.';

/** Calls `pickImages`, presses each named button in turn, and returns the result. */
async function pickWithButtons(limit: number, ...buttonNames: string[]) {
  const { user } = await renderComponent(<CameraHost />);
  const { images } = await act(() => ({ images: pickImages({ limit }) }));
  for (const name of buttonNames) await user.press(await screen.findByRole('button', { name }));
  return act(() => images);
}

test('a HEIC photo from the library becomes a JPEG file', async () => {
  mockPickedImages(1);

  const images = await pickWithButtons(1, 'Choose from your photos');

  expect(images).toMatchObject([{ uri: 'file:///photos/1.heic.jpeg', mimeType: 'image/jpeg' }]);
});

test('a photo is downsampled while it is decoded', async () => {
  mockPickedImages(1);

  await pickWithButtons(1, 'Choose from your photos');

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///photos/1.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('a selection above the limit is cut, with a message', async () => {
  mockPickedImages(3);

  const images = await pickWithButtons(2, 'Choose from your photos');

  expect(images).toHaveLength(2);
  expect(screen.getByText('There was room for only 2 photos.')).toBeOnTheScreen();
});

test('an unreadable photo is skipped, with a message', async () => {
  mockPickedImages(2);
  jest.mocked(ImageManipulator.manipulate).mockImplementationOnce(() => {
    throw new Error('image decoding failed');
  });

  const images = await pickWithButtons(2, 'Choose from your photos');

  expect(images).toMatchObject([{ uri: 'file:///photos/2.heic.jpeg' }]);
  expect(screen.getByText(/A photo could not be opened/)).toBeOnTheScreen();
});

test('canceling the source sheet gives no images', async () => {
  expect(await pickWithButtons(1, 'Cancel')).toEqual([]);
});

test('the camera gives the confirmed photo', async () => {
  const images = await pickWithButtons(1, 'Take a photo', 'Take the photo', 'Use photo');

  expect(images).toMatchObject([{ uri: 'file:///camera/1.jpeg' }]);
});

test('a denied camera permission offers the library instead', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as PermissionResponse);
  mockPickedImages(1);

  const images = await pickWithButtons(1, 'Take a photo', 'Choose from your photos');

  expect(images).toHaveLength(1);
});
