import { formatNumber, joinDetails } from '@/core/format';
import { getLanguage, getTranslator, type Language } from '@/core/i18n';
import type { RecordOf } from '@/core/sync';

import { isRefused } from './meals';

/** "180 g Kibble" or "Refused · Kibble"; empty without an amount and a food. */
export function formatPortion(
  { amount, unit, label }: Pick<RecordOf<'feedings'>, 'amount' | 'unit' | 'label'>,
  language: Language = getLanguage(),
): string {
  const t = getTranslator('feeding', language);
  if (isRefused({ amount })) {
    return joinDetails([t('refused'), label]);
  }
  const amountText = amount !== null && t(`amounts.${unit}`, { amount: formatNumber(amount), count: amount });
  return [amountText, label].filter(Boolean).join(' ');
}
