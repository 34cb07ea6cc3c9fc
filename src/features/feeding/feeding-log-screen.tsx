import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useMemo, useState, type ReactElement } from 'react';

import { formatDay, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecordHistory, type Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { HistoryFooter } from '@/features/sync-status';
import { Button, EmptyState, GroupedList, ScreenScrollView } from '@/ui';

import { EditFeedingSheet } from './edit-feeding-sheet';
import { FeedingLogRow } from './feeding-row';
import { FeedingSheet } from './feeding-sheet';
import { summarizeMeals } from './feeding-text';
import { groupByDay, type Feeding } from './feedings';

export function FeedingLogScreen(): ReactElement {
  return <DogGuard>{(dog) => <FeedingLog dog={dog} />}</DogGuard>;
}

function FeedingLog({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('feeding');
  const today = useToday();
  const history = useRecordHistory('feedings', dog.id);
  const [isLogging, setIsLogging] = useState(false);
  const [editedFeeding, setEditedFeeding] = useState<Feeding | null>(null);
  const sections = useMemo(
    () =>
      [...groupByDay(history.records)].map(([day, feedings]) => ({
        key: day,
        title: formatDay(day, today),
        detail: summarizeMeals(feedings),
        items: feedings,
      })),
    [history.records, today],
  );

  return (
    <DogScreen
      dog={dog}
      title={t('title')}
      isScrollable={false}
      footer={<Button icon={PlusIcon} label={t('logTitles.meal')} onPress={() => setIsLogging(true)} />}
    >
      {sections.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            tone="feeding"
            title={t('empty.title')}
            message={t('empty.message', { dog: dog.name })}
          />
        </ScreenScrollView>
      ) : (
        <GroupedList
          sections={sections}
          renderRow={(feeding) => (
            <FeedingLogRow feeding={feeding} onPress={() => setEditedFeeding(feeding)} />
          )}
          onEndReached={history.error ? undefined : history.loadMore}
          ListFooterComponent={<HistoryFooter history={history} />}
        />
      )}
      {isLogging && <FeedingSheet dogId={dog.id} onClose={() => setIsLogging(false)} />}
      {editedFeeding && <EditFeedingSheet feeding={editedFeeding} onClose={() => setEditedFeeding(null)} />}
    </DogScreen>
  );
}
