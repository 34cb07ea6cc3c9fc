import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { Button, EmptyState, Section } from '@/ui';

import { ContactList } from './contact-list';
import { ContactSheet } from './contact-sheet';
import { useContactsByDog } from './use-contacts-by-dog';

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
