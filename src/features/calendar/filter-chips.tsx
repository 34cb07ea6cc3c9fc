import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { DogSelector } from '@/features/dogs';
import { getCategoryLabel, TASK_CATEGORIES } from '@/features/tasks';
import { Button, Chip, ChipGroup, Sheet } from '@/ui';

import type { CalendarFilter } from './use-calendar-filter';

export function FilterChips({ filter }: { filter: CalendarFilter }): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const hasSeveralDogs = useDogs().length > 1;
  const [isChoosingDogs, setIsChoosingDogs] = useState(false);
  const dogLabel = filter.hasAllDogs ? t('allDogs') : filter.dogs.map((dog) => dog.name).join(', ');
  const closeSheet = (): void => setIsChoosingDogs(false);

  return (
    <>
      <ChipGroup isScrollable role="group" aria-label={t('filters')}>
        {hasSeveralDogs && (
          <Chip
            label={dogLabel}
            accessibilityLabel={t('dogFilterLabel', { dogs: dogLabel })}
            trailingIcon={CaretDownIcon}
            isSelected={!filter.hasAllDogs}
            onPress={() => setIsChoosingDogs(true)}
          />
        )}
        {TASK_CATEGORIES.map((category) => {
          const isShown = !filter.hiddenCategories.includes(category);
          return (
            <Chip
              key={category}
              role="checkbox"
              label={getCategoryLabel(category)}
              tone={category}
              icon={isShown ? CheckIcon : undefined}
              isSelected={isShown}
              onPress={() => filter.toggleCategory(category)}
            />
          );
        })}
      </ChipGroup>
      {isChoosingDogs && (
        <Sheet
          title={t('chooseDogs')}
          onClose={closeSheet}
          footer={<Button label={t('common:done')} onPress={closeSheet} />}
        >
          <DogSelector value={filter.dogIds} onChange={filter.selectDogs} />
        </Sheet>
      )}
    </>
  );
}
