import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderElement } from '../../../../test/render';

import { PhotoSources } from './photo-sources';

const pickedFile = { uri: 'file:///picked.jpg', name: 'picked.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };
const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function renderSources(options) {
  const onPhoto = jest.fn();
  return { onPhoto, ...(await renderElement(<PhotoSources onPhoto={onPhoto} />, options)) };
}

test('a photo is delivered after the permission, the shutter and the review', async () => {
  const { onPhoto } = await renderSources({ device: { permissions: { camera: 'undetermined' } } });

  await pressButton('Take a photo');
  await pressButton('Continue');
  await pressButton('Take the photo');
  await pressButton('Use photo');

  expect(onPhoto).toHaveBeenCalledWith(expect.objectContaining({ uri: 'file:///cache/photo.jpg' }));
});

test('a denied camera offers the system settings', async () => {
  const { device } = await renderSources({ device: { permissions: { camera: 'denied' } } });

  await pressButton('Take a photo');
  await pressButton('Open Settings');

  expect(device.state.openedSettings).toEqual(['app']);
});

test('the gallery works while the camera is denied', async () => {
  const { onPhoto } = await renderSources({ device: { permissions: { camera: 'denied' }, pickedFile } });

  await pressButton('Choose from gallery');

  expect(onPhoto).toHaveBeenCalledWith(pickedFile);
});

test('a failure of the gallery is shown', async () => {
  await renderSources({
    services: { mediaPicker: { pickPhoto: () => Promise.reject(new Error('decode')) } },
  });

  await pressButton('Choose from gallery');

  expect(screen.getByText(/That photo couldn’t be loaded/)).toBeOnTheScreen();
});
