import type { ComponentType, Ref } from 'react';

import type { LocalFile } from './files';
import type { PermissionGate } from './permission';

export interface CameraPreviewHandle {
  takePhoto: () => Promise<LocalFile>;
}

/** The preview fills its parent. */
export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  onReady: () => void;
}

export interface Camera extends PermissionGate {
  Preview: ComponentType<CameraPreviewProps>;
}

/**
 * Both functions use a system picker, need no permission, and return null when the user cancels. On a phone, a
 * photo from the picker or the camera is an upright JPEG of at most 2560 px a side.
 */
export interface MediaPicker {
  pickPhoto: () => Promise<LocalFile | null>;
  pickPdf: () => Promise<LocalFile | null>;
}

/** Mounted while the picker is open: inline on iOS, a dialog on Android. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}
