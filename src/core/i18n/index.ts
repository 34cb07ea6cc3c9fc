export type { TFunction } from 'i18next';
export { useTranslation } from 'react-i18next';

export { translateErrorCode } from './error-codes';
export { getDeviceLanguage, getLanguage, getTranslator, i18n, type Language } from './i18n';
