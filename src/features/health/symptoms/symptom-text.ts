import { getTranslator, type Language } from '@/core/i18n';

import { translateName } from '../records/common-names';

const SEVERITY_KEYS = ['veryMild', 'mild', 'moderate', 'severe', 'verySevere'] as const;

export const SEVERITIES = [1, 2, 3, 4, 5];

export function getSymptomLabel(kind: string, language?: Language): string {
  return translateName('symptomNames', kind, language);
}

export function getSeverityLabel(severity: number, language?: Language): string {
  return getTranslator(
    'health',
    language,
  )(`symptoms.severities.${SEVERITY_KEYS[severity - 1] ?? 'verySevere'}`);
}
