import { FakeDevice } from '../device';
import { createMemoryServices, type DeviceServices } from '../memory';
import { createFakeSharing } from '../memory/sharing';

import { DrawnCameraPreview } from './camera-preview';
import { BrowserDatePicker } from './date-picker';
import { createBrowserFileStore } from './files';
import { browserMediaPicker } from './media-picker';
import { createBrowserPasskeys } from './passkeys';
import { mountSystemUi } from './system-ui';

const DELIVERY_INTERVAL_MS = 1000;

function startBrowserDevice(): FakeDevice {
  const device = new FakeDevice({ isConnected: navigator.onLine, ...window.fakeDeviceSettings });
  window.fakeDevice = device;
  window.addEventListener('online', () => device.configure({ isConnected: true }));
  window.addEventListener('offline', () => device.configure({ isConnected: false }));
  setInterval(() => device.deliverDueNotifications(), DELIVERY_INTERVAL_MS);
  mountSystemUi(device);
  return device;
}

export function createBrowserServices(): DeviceServices {
  const device = startBrowserDevice();
  const memoryServices = createMemoryServices(device);
  const files = createBrowserFileStore();
  return {
    ...memoryServices,
    camera: { ...memoryServices.camera, Preview: DrawnCameraPreview },
    DatePicker: BrowserDatePicker,
    files,
    mediaPicker: browserMediaPicker,
    passkeys: createBrowserPasskeys(device),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    sharing: createFakeSharing(device, files),
  };
}
