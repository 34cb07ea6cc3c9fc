import { openSettings, openURL } from 'expo-linking';

import type { Linking, SystemSettings } from '@/core/services';

export const linking: Linking = {
  async openUrl(url) {
    await openURL(url);
  },
};

export const systemSettings: SystemSettings = { openAppSettings: openSettings };
