import { formatDate, joinDetails, type PlainDate } from '@/core/format';
import { getTranslator, type Language } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { formatChipNumber, formatDogAge, formatDogSex } from '@/features/dogs';

export interface ProfileField {
  label: string;
  /** Null when nothing is recorded. */
  value: string | null;
}

export interface ProfileList extends ProfileField {
  /** `value` joins them. */
  items: string[];
}

/** The dog's own fields as text in one language. */
export interface DogProfile {
  language: Language;
  name: string;
  breed: string | null;
  sexAndAge: string;
  allergies: ProfileList;
  conditions: ProfileList;
  chipNumber: ProfileField;
  birthDate: ProfileField;
  emergencyContact: ProfileField;
}

export function buildDogProfile(dog: Dog, today: PlainDate, language: Language): DogProfile {
  const t = getTranslator('clinicPass', language);
  const age = dog.birth_date && formatDogAge(dog.birth_date, today, language);
  return {
    language,
    name: dog.name,
    breed: dog.breed,
    sexAndAge: joinDetails([formatDogSex(dog, language), age]),
    allergies: buildList(t('allergies'), dog.allergies),
    conditions: buildList(t('conditions'), dog.conditions),
    chipNumber: { label: t('chipNumber'), value: dog.chip_number && formatChipNumber(dog.chip_number) },
    birthDate: {
      label: t('birthDate'),
      value: dog.birth_date && formatDate(dog.birth_date, 'medium', language),
    },
    emergencyContact: { label: t('emergencyContact'), value: dog.emergency_contact },
  };
}

function buildList(label: string, items: string[]): ProfileList {
  return { label, items, value: items.join(', ') || null };
}
