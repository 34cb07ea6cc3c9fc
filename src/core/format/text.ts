import { getLanguage, getTranslator, type Language } from '@/core/i18n';

import { formatNumber } from './numbers';

/** `ratio` 0.82 gives "82%". */
export function formatPercent(ratio: number, language: Language = getLanguage()): string {
  return getTranslator('common', language)('percent', { value: formatNumber(ratio * 100, 0) });
}

/** "Anna, Ben and Mia". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[], language: Language = getLanguage()): string {
  const last = items.at(-1) ?? '';
  const head = items.slice(0, -1).join(', ');
  return head ? getTranslator('common', language)('listConjunction', { head, last }) : last;
}

/** Joins the non-empty `parts` of a row's caption with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatFileSize(sizeBytes: number): string {
  const sizeKb = sizeBytes / 1024;
  return sizeKb < 1024 ? `${formatNumber(Math.ceil(sizeKb))} KB` : `${formatNumber(sizeKb / 1024, 1)} MB`;
}
