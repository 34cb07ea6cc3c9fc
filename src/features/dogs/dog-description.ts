import { addMonths, countDaysBetween, joinDetails, toDate, type PlainDate } from '@/core/format';
import { getTranslator, type Language } from '@/core/i18n';
import type { Dog } from '@/core/sync';

// A puppy's age is given in weeks and a young dog's in months, as vets do.
const MIN_AGE_IN_MONTHS = 4;
const MIN_AGE_IN_YEARS = 2;

export function formatDogAge(birthDate: PlainDate, today: PlainDate, language?: Language): string {
  const t = getTranslator('dogs', language);
  const monthCount = countCompletedMonths(birthDate, today);
  if (monthCount >= MIN_AGE_IN_YEARS * 12) {
    return t('age.years', { count: Math.floor(monthCount / 12) });
  }
  if (monthCount >= MIN_AGE_IN_MONTHS) {
    return t('age.months', { count: monthCount });
  }
  return t('age.weeks', { count: Math.max(Math.floor(countDaysBetween(birthDate, today) / 7), 0) });
}

/** "Male, neutered" */
export function formatDogSex(dog: Pick<Dog, 'sex' | 'neutered'>, language?: Language): string {
  return getTranslator('dogs', language)(`${dog.neutered ? 'neuteredSex' : 'sex'}.${dog.sex}`);
}

/** "Golden Retriever · 6 years", or the sex when neither is known. */
export function describeDog(dog: Dog, today: PlainDate, language?: Language): string {
  const age = dog.birth_date && formatDogAge(dog.birth_date, today, language);
  return joinDetails([dog.breed, age]) || formatDogSex(dog, language);
}

/** "276 098 100 123 456" */
export function formatChipNumber(chipNumber: string): string {
  return chipNumber.replace(/(\d{3})(?=\d)/g, '$1 ');
}

function countCompletedMonths(start: PlainDate, end: PlainDate): number {
  const [startDate, endDate] = [toDate(start), toDate(end)];
  const monthCount =
    (endDate.getFullYear() - startDate.getFullYear()) * 12 + endDate.getMonth() - startDate.getMonth();
  return addMonths(start, monthCount) > end ? monthCount - 1 : monthCount;
}
