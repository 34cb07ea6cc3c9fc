import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';
import { showToast } from '@/ui';

import { buildCallUrl, buildMapSearchUrl } from './external-links';

/** Returns the function that opens `url` in another app, and shows `failureMessage` when none can. */
export function useOpenUrl(): (url: string, failureMessage?: string) => void {
  const { t } = useTranslation('nearbyHelp');
  const { linking } = useServices();
  return (url, failureMessage = t('cannotOpen')) => {
    linking.openUrl(url).catch(() => showToast({ kind: 'error', message: failureMessage }));
  };
}

export function useCallPhone(): (phone: string) => void {
  const { t } = useTranslation('nearbyHelp');
  const openUrl = useOpenUrl();
  return (phone) => openUrl(buildCallUrl(phone), t('cannotCall', { phone }));
}

/** Returns the function that looks for vets in the phone's maps app, at `placeName` or else nearby. */
export function useSearchInMaps(): (placeName?: string) => void {
  const { t } = useTranslation('nearbyHelp');
  const openUrl = useOpenUrl();
  return (placeName) => openUrl(buildMapSearchUrl([t('maps.query'), placeName].filter(Boolean).join(' ')));
}
