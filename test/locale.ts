import { clearRegionCache } from '@/core/format/region';
import { getDeviceLanguage, i18n } from '@/core/i18n';

import { setLanguageTag, type LanguageTag } from './localization-mock';

/** Sets the device's language and region. Every test starts with en-GB, a 24-hour clock and metric units. */
export function setLocale(languageTag: LanguageTag) {
  setLanguageTag(languageTag);
  clearRegionCache();
  void i18n.changeLanguage(getDeviceLanguage());
}
