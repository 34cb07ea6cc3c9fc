import { useState, type ReactElement } from 'react';

import { addDays, addMonths, useToday, type PlainDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { ChoiceField, DateField } from '@/ui';

import type { Period } from './report-records';

const PRESET_START_DATES = {
  week: (today: PlainDate) => addDays(today, -6),
  month: (today: PlainDate) => addDays(today, -29),
  quarter: (today: PlainDate) => addMonths(today, -3),
  year: (today: PlainDate) => addMonths(today, -12),
};

type Preset = keyof typeof PRESET_START_DATES;

const OPTIONS = ['week', 'month', 'quarter', 'year', 'custom'] as const;
const DEFAULT_PRESET = 'month';

export function getDefaultPeriod(today: PlainDate): Period {
  return getPresetPeriod(DEFAULT_PRESET, today);
}

function getPresetPeriod(preset: Preset, today: PlainDate): Period {
  return { startDate: PRESET_START_DATES[preset](today), endDate: today };
}

interface PeriodFieldsProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodFields({ value, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation('clinicPass');
  const today = useToday();
  const [selection, setSelection] = useState<Preset | 'custom'>(DEFAULT_PRESET);

  function selectOption(option: Preset | 'custom'): void {
    setSelection(option);
    if (option !== 'custom') {
      onChange(getPresetPeriod(option, today));
    }
  }

  return (
    <>
      <ChoiceField
        label={t('report.period')}
        isLabelHidden
        isStretched
        options={OPTIONS.map((option) => ({ value: option, label: t(`report.periods.${option}`) }))}
        value={selection}
        onChange={selectOption}
      />
      {selection === 'custom' && (
        <>
          <DateField
            label={t('report.from')}
            value={value.startDate}
            maximumDate={value.endDate}
            onChange={(date) => date && onChange({ ...value, startDate: date })}
          />
          <DateField
            label={t('report.to')}
            value={value.endDate}
            minimumDate={value.startDate}
            maximumDate={today}
            onChange={(date) => date && onChange({ ...value, endDate: date })}
          />
        </>
      )}
    </>
  );
}
