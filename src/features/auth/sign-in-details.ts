import Constants from 'expo-constants';

import { getLanguage, type Language } from '@/core/i18n';

const MAX_DEVICE_NAME_LENGTH = 80;

/** The fields that every sign-in request carries. */
export function getSignInDetails(): { device_name: string; locale: Language } {
  return {
    device_name: [...(Constants.deviceName ?? '')].slice(0, MAX_DEVICE_NAME_LENGTH).join(''),
    locale: getLanguage(),
  };
}
