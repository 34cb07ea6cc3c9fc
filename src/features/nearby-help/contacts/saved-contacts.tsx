import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { RowGroup, Section } from '@/ui';

import { ContactRow } from './contact-row';
import { useContactsByDog } from './use-contacts-by-dog';

/** The contacts of all dogs, to call while there is no clinic list. Dogs with the same numbers share one list. */
export function SavedContacts(): ReactElement[] {
  const { t } = useTranslation('nearbyHelp');
  const groups = useContactsByDog();
  const phoneLists = groups.map(({ contacts }) => contacts.map(({ phone }) => phone).join());
  const areAllAlike = new Set(phoneLists).size === 1;
  return (areAllAlike ? groups.slice(0, 1) : groups).map(({ dog, contacts }) => (
    <Section key={dog.id} title={joinDetails([t('contacts.title'), !areAllAlike && dog.name])}>
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  ));
}
