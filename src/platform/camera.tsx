import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/core/services';

import { createPermissionGate } from './permission-gate';
import { encodePhoto } from './photo';

function CameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync();
      if (!picture) {
        throw new Error('takePictureAsync returned no picture');
      }
      return encodePhoto(picture.uri);
    },
  }));

  return <CameraView ref={viewRef} facing="back" onCameraReady={onReady} style={StyleSheet.absoluteFill} />;
}

export const camera: Camera = {
  ...createPermissionGate(ExpoCamera.getCameraPermissionsAsync, ExpoCamera.requestCameraPermissionsAsync),
  Preview: CameraPreview,
};
