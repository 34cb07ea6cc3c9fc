import type { CameraPreviewProps, LocalFile } from '@/core/services';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import { toLocalFile } from './media-picker';

const WIDTH = 1200;
const HEIGHT = 1600;

const SCENE = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 300 400">
  <path d="M0 0h300v400H0z" fill="#cfe6f5"/>
  <circle cx="238" cy="78" r="30" fill="#f6d77e"/>
  <path d="M0 210q80-55 160-10t140-15v215H0z" fill="#9cc79a"/>
  <path d="M0 270q150-45 300 5v125H0z" fill="#6fae7a"/>
  <path d="M96 330q-4-105 54-105t54 105z" fill="#e2ad6b"/>
  <path d="M132 330q-4-85 18-85t18 85z" fill="#fff8ec"/>
  <rect x="116" y="222" width="68" height="20" rx="10" fill="#1d5a43"/>
  <ellipse cx="150" cy="184" rx="52" ry="50" fill="#e2ad6b"/>
  <ellipse cx="100" cy="180" rx="17" ry="38" fill="#b87a3a" transform="rotate(14 100 180)"/>
  <ellipse cx="200" cy="180" rx="17" ry="38" fill="#b87a3a" transform="rotate(-14 200 180)"/>
  <ellipse cx="150" cy="207" rx="29" ry="24" fill="#fff8ec"/>
  <rect x="143" y="212" width="14" height="18" rx="7" fill="#e8846f"/>
  <g fill="#1f2823"><circle cx="130" cy="174" r="5.5"/><circle cx="170" cy="174" r="5.5"/>
  <ellipse cx="150" cy="196" rx="11" ry="8"/></g>
  <path d="M134 210q8 9 16-2 8 11 16 2" fill="none" stroke="#1f2823" stroke-width="3" stroke-linecap="round"/>
</svg>`;

async function capturePhoto(image: HTMLImageElement | null): Promise<LocalFile> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  if (!image) {
    throw new Error('takePhoto was called after the preview unmounted');
  }
  canvas.getContext('2d')?.drawImage(image, 0, 0, WIDTH, HEIGHT);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return toLocalFile(new File([blob], 'photo.jpg', { type: blob.type }));
}

export function DrawnCameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => capturePhoto(imageRef.current) }));

  return (
    <img
      ref={imageRef}
      alt=""
      src={`data:image/svg+xml,${encodeURIComponent(SCENE)}`}
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
