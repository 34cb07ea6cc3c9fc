import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { RowGroup, Section } from '@/ui';

import { CallRow } from './call-row';
import { ContactRow } from './contact-row';
import { findPhoneNumbers } from './phone-numbers';
import { useContactsByDog } from './use-contacts-by-dog';

/**
 * The contacts and the emergency contact of all dogs, to call while there is no clinic list. Dogs with the same
 * numbers share one list.
 */
export function SavedContacts(): ReactElement[] {
  const { t } = useTranslation('nearbyHelp');
  const groups = useContactsByDog()
    .map((group) => ({ ...group, emergencyPhones: findPhoneNumbers(group.dog.emergency_contact ?? '') }))
    .filter(({ contacts, emergencyPhones }) => contacts.length + emergencyPhones.length > 0);
  const phoneLists = groups.map(({ contacts, emergencyPhones }) =>
    [...contacts.map(({ phone }) => phone), ...emergencyPhones].join(),
  );
  const areAllAlike = new Set(phoneLists).size === 1;
  return (areAllAlike ? groups.slice(0, 1) : groups).map(({ dog, contacts, emergencyPhones }) => (
    <Section key={dog.id} title={joinDetails([t('contacts.title'), !areAllAlike && dog.name])}>
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
        {dog.emergency_contact && emergencyPhones.length > 0 && (
          <CallRow
            title={dog.emergency_contact}
            subtitle={t('contacts.emergencyContact')}
            phones={emergencyPhones}
          />
        )}
      </RowGroup>
    </Section>
  ));
}
