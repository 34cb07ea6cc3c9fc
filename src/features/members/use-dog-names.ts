import { formatList } from '@/core/format';
import { useAllDogs } from '@/core/sync';

/** "Bruno and Luna", in the order of the Dog List. */
export function useDogNames(dogIds: readonly string[]): string {
  const dogs = useAllDogs().filter(({ id }) => dogIds.includes(id));
  return formatList(dogs.map(({ name }) => name));
}
