import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { ChoiceField, MultiChoiceField, type Option } from '@/ui';

import { DogAvatar } from './dog-avatar';

interface SelectorProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips for one or more dogs; the last selected one cannot be deselected. Renders nothing for a single dog. */
export function DogSelector({ value, onChange }: SelectorProps<string[]>): ReactElement | null {
  const { t } = useTranslation('dogs');
  const options = useDogOptions();
  if (options.length < 2) {
    return null;
  }

  // In the order of the chips, since a form lists each dog's amount in the order of `value`.
  const sortDogIds = (dogIds: string[]): string[] =>
    options.map((option) => option.value).filter((id) => dogIds.includes(id));

  return (
    <MultiChoiceField
      isLabelHidden
      label={t('dogs')}
      options={options}
      value={value}
      onChange={(dogIds) => dogIds.length > 0 && onChange(sortDogIds(dogIds))}
    />
  );
}

/** Chips for exactly one dog. Renders nothing for a single dog. */
export function SingleDogSelector(props: SelectorProps<string>): ReactElement | null {
  const { t } = useTranslation('dogs');
  const options = useDogOptions();
  return options.length < 2 ? null : (
    <ChoiceField isLabelHidden label={t('dog')} options={options} {...props} />
  );
}

function useDogOptions(): Option<string>[] {
  return useDogs().map((dog) => ({
    value: dog.id,
    label: dog.name,
    leading: <DogAvatar dog={dog} size={32} />,
  }));
}
