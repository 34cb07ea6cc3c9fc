import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { useMemo, useState, type ReactElement } from 'react';

import { formatDate, formatWeight } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords } from '@/core/sync';
import { ChoiceField, EmptyState, GroupedList } from '@/ui';

import { RecordRow } from '../records/record-row';
import { groupByPeriod } from '../records/sections';

import { WeightSheet } from './weight-sheet';
import { WeightSummary } from './weight-summary';
import { formatWeightChange, selectRecentWeights, sortWeights, type Weight } from './weights';

const PERIODS = ['quarter', 'year', 'all'] as const;
const MONTH_COUNTS = { quarter: 3, year: 12 };

export function WeightTab({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('health');
  const records = useRecords('weights', dogId);
  const weights = useMemo(() => sortWeights(records), [records]);
  const sections = useMemo(() => groupByPeriod(weights, 'year', ({ on }) => on), [weights]);
  return (
    <GroupedList
      sections={sections}
      renderRow={(entry) => <WeightRow entry={entry} previous={weights[weights.indexOf(entry) + 1]} />}
      ListHeaderComponent={weights.length > 0 ? <WeightOverview weights={weights} /> : null}
      ListEmptyComponent={
        <EmptyState icon={ScalesIcon} title={t('weight.emptyTitle')} message={t('weight.emptyMessage')} />
      }
    />
  );
}

function WeightOverview({ weights }: { weights: Weight[] }): ReactElement {
  const { t } = useTranslation('health');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('year');
  const shownWeights = useMemo(
    () => (period === 'all' ? weights : selectRecentWeights(weights, MONTH_COUNTS[period])),
    [period, weights],
  );
  return (
    <WeightSummary weights={shownWeights} chartHeight={150}>
      {weights.length > 2 && (
        <ChoiceField
          label={t('weight.period')}
          isLabelHidden
          isStretched
          options={PERIODS.map((value) => ({ value, label: t(`weight.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
    </WeightSummary>
  );
}

function WeightRow({ entry, previous }: { entry: Weight; previous: Weight | undefined }): ReactElement {
  return (
    <RecordRow
      record={entry}
      icon={ScalesIcon}
      title={formatWeight(entry.kg)}
      details={[formatDate(entry.on, 'dayMonth')]}
      value={previous && formatWeightChange(previous, entry)}
      renderSheet={(record, onClose) => (
        <WeightSheet dogId={record.dog_id} entry={record} onClose={onClose} />
      )}
    />
  );
}
