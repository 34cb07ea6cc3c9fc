import { formatNumber, joinDetails } from '@/core/format';
import { getLanguage, getTranslator, type Language } from '@/core/i18n';
import type { RecordOf } from '@/core/sync';

import { isRefused } from './meals';

type Feeding = RecordOf<'feedings'>;
type Portion = Pick<Feeding, 'amount' | 'unit' | 'label'> & Partial<Pick<Feeding, 'kind'>>;

/** "180 g Kibble" or "Not eaten · Kibble"; empty without an amount and a food. */
export function formatPortion(
  { amount, kind, unit, label }: Portion,
  language: Language = getLanguage(),
): string {
  const t = getTranslator('feeding', language);
  if (kind !== 'water' && isRefused({ amount })) {
    return joinDetails([t('refused'), label]);
  }
  const amountText = amount !== null && t(`amounts.${unit}`, { amount: formatNumber(amount), count: amount });
  return [amountText, label].filter(Boolean).join(' ');
}
