import { useMemo, useState } from 'react';

import { useDogs, type Dog } from '@/core/sync';
import type { TaskCategory } from '@/features/tasks';

export interface CalendarFilter {
  /** The dogs that are shown. */
  dogs: Dog[];
  dogIds: string[];
  hasAllDogs: boolean;
  hiddenCategories: readonly TaskCategory[];
  selectDogs: (dogIds: string[]) => void;
  toggleCategory: (category: TaskCategory) => void;
  /** Removes whatever would hide a task of `category` for `dogId`. */
  reveal: (category: TaskCategory, dogId: string) => void;
  reset: () => void;
}

/** Stores what is hidden, so that a dog that is added later is shown. */
export function useCalendarFilter(): CalendarFilter {
  const allDogs = useDogs();
  const [hiddenDogIds, setHiddenDogIds] = useState<readonly string[]>([]);
  const [hiddenCategories, setHiddenCategories] = useState<readonly TaskCategory[]>([]);
  const dogs = useMemo(() => {
    const selectedDogs = allDogs.filter((dog) => !hiddenDogIds.includes(dog.id));
    // The only selected dog may have been archived since.
    return selectedDogs.length > 0 ? selectedDogs : allDogs;
  }, [allDogs, hiddenDogIds]);

  function showCategory(category: TaskCategory): void {
    setHiddenCategories(hiddenCategories.filter((hidden) => hidden !== category));
  }

  return {
    dogs,
    dogIds: dogs.map((dog) => dog.id),
    hasAllDogs: dogs.length === allDogs.length,
    hiddenCategories,
    selectDogs: (dogIds) =>
      setHiddenDogIds(allDogs.map((dog) => dog.id).filter((id) => !dogIds.includes(id))),
    toggleCategory(category) {
      if (hiddenCategories.includes(category)) {
        showCategory(category);
      } else {
        setHiddenCategories([...hiddenCategories, category]);
      }
    },
    reveal(category, dogId) {
      showCategory(category);
      setHiddenDogIds(hiddenDogIds.filter((id) => id !== dogId));
    },
    reset() {
      setHiddenDogIds([]);
      setHiddenCategories([]);
    },
  };
}
