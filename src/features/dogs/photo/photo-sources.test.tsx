import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/interactions';
import { renderElement } from '../../../../test/render';

import { PhotoSources } from './photo-sources';

const pickedFile = { uri: 'file:///picked.jpg', name: 'picked.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };

async function renderSources(options) {
  const onPhoto = jest.fn();
  return { onPhoto, ...(await renderElement(<PhotoSources onPhoto={onPhoto} />, options)) };
}

test('a photo is delivered after the permission, the shutter and the review', async () => {
  const { onPhoto } = await renderSources({ device: { permissions: { camera: 'undetermined' } } });

  await pressControl('Take a photo');
  await pressControl('Continue');
  await pressControl('Take the photo');
  await pressControl('Use photo');

  expect(onPhoto).toHaveBeenCalledWith(expect.objectContaining({ uri: 'file:///cache/photo.jpg' }));
});

test('a denied camera offers the system settings', async () => {
  const { device } = await renderSources({ device: { permissions: { camera: 'denied' } } });

  await pressControl('Take a photo');
  await pressControl('Open Settings');

  expect(device.state.openedSettings).toEqual(['app']);
});

test('the gallery works while the camera is denied', async () => {
  const { onPhoto } = await renderSources({ device: { permissions: { camera: 'denied' }, pickedFile } });

  await pressControl('Choose from gallery');

  expect(onPhoto).toHaveBeenCalledWith(pickedFile);
});

test('a failure of the gallery is shown', async () => {
  await renderSources({
    services: { mediaPicker: { pickPhoto: () => Promise.reject(new Error('decode')) } },
  });

  await pressControl('Choose from gallery');

  expect(screen.getByText(/That photo couldn’t be loaded/)).toBeOnTheScreen();
});
