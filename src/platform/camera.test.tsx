import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import type { CameraPreviewHandle } from '@/core/services';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///capture' });
    render = () => null;
  },
}));
jest.mock('./photo', () => ({ encodePhoto: async (uri: string) => ({ uri: `${uri}.jpg` }) }));

test('a captured photo is re-encoded', async () => {
  const ref = createRef<CameraPreviewHandle>();
  render(<camera.Preview ref={ref} onReady={jest.fn()} />);

  expect(await ref.current?.takePhoto()).toEqual({ uri: 'file:///capture.jpg' });
});

test('a blocked permission is denied', async () => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValue({ status: 'denied', canAskAgain: false } as never);

  expect(await camera.getPermission()).toBe('denied');
});
