import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDogs, useRecordsOfDogs, type Dog } from '@/core/sync';
import { Button, EmptyState, RowGroup, Section } from '@/ui';

import { sortContacts, type Contact } from './contact';
import { ContactList } from './contact-list';
import { ContactRow } from './contact-row';
import { ContactSheet } from './contact-sheet';

/** Leaves out the dogs that have no contact. */
function useContactsByDog(): { dog: Dog; contacts: Contact[] }[] {
  const dogs = useDogs();
  const contacts = useRecordsOfDogs(
    'contacts',
    dogs.map((dog) => dog.id),
  );
  return dogs
    .map((dog) => ({ dog, contacts: sortContacts(contacts.filter(({ dog_id }) => dog_id === dog.id)) }))
    .filter((group) => group.contacts.length > 0);
}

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

export function EditableContacts(): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const groups = useContactsByDog();
  const hasDogs = useDogs().length > 0;
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      {groups.map(({ dog, contacts }) => (
        <Section key={dog.id} title={dog.name}>
          <ContactList contacts={contacts} />
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon={AddressBookIcon}
          title={t('contacts.emptyTitle')}
          message={t(hasDogs ? 'contacts.emptyMessage' : 'contacts.noDogMessage')}
        />
      )}
      {hasDogs && (
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t('contacts.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <ContactSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
