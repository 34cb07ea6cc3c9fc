import type { ReactElement } from 'react';

import { useTranslation, type Language } from '@/core/i18n';
import { ChoiceField } from '@/ui';

// Each language is named in itself, so that a vet finds theirs.
const LANGUAGE_NAMES = { de: 'Deutsch', en: 'English' };

interface LanguageSwitchProps {
  value: Language;
  onChange: (language: Language) => void;
  /** Shows "DE" and "EN". */
  isCompact?: boolean;
}

export function LanguageSwitch({ isCompact = false, ...props }: LanguageSwitchProps): ReactElement {
  const { t } = useTranslation('clinicPass');
  const options = (['de', 'en'] as const).map((value) => ({
    value,
    label: isCompact ? value.toUpperCase() : LANGUAGE_NAMES[value],
    accessibilityLabel: LANGUAGE_NAMES[value],
  }));
  return (
    <ChoiceField {...props} label={t('language')} isLabelHidden isStretched={!isCompact} options={options} />
  );
}
