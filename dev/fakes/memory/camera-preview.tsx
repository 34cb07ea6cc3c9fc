import type { CameraPreviewProps } from '@/core/services';
import { useEffect, useImperativeHandle } from 'react';

const PHOTO = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 240_000,
};

export function BlankCameraPreview({ ref, onReady }: CameraPreviewProps): null {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return null;
}
