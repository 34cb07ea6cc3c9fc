import type { ReactElement } from 'react';

import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { RowGroup, Section } from '@/ui';

import { CallRow } from './call-row';
import { findPhoneNumbers } from './phone-numbers';

/** The distinct emergency contacts of all dogs that hold a phone number. */
export function EmergencyContacts(): ReactElement | null {
  const { t } = useTranslation('nearbyHelp');
  const dogs = useDogs();
  const contacts = [...new Set(dogs.flatMap((dog) => dog.emergency_contact ?? []))]
    .map((text) => ({
      text,
      phones: findPhoneNumbers(text),
      dogNames: dogs.filter((dog) => dog.emergency_contact === text).map(({ name }) => name),
    }))
    .filter(({ phones }) => phones.length > 0);
  if (contacts.length === 0) {
    return null;
  }
  return (
    <Section title={t('contacts.emergencyContact')}>
      <RowGroup>
        {contacts.map(({ text, phones, dogNames }) => (
          <CallRow
            key={text}
            title={text}
            subtitle={t('contacts.forDogs', { names: formatList(dogNames) })}
            phones={phones}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
