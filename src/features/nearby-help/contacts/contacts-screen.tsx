import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useRecords, type Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { Button, EmptyState } from '@/ui';

import { ContactList } from './contact-list';
import { ContactSheet } from './contact-sheet';

export function ContactsScreen(): ReactElement {
  return <DogGuard>{(dog) => <DogContacts dog={dog} />}</DogGuard>;
}

function DogContacts({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const contacts = useRecords('contacts', dog.id);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <DogScreen
      dog={dog}
      title={t('contacts.title')}
      footer={<Button icon={PlusIcon} label={t('contacts.add')} onPress={() => setIsAdding(true)} />}
    >
      {contacts.length > 0 ? (
        <ContactList contacts={contacts} />
      ) : (
        <EmptyState title={t('contacts.emptyTitle')} message={t('contacts.emptyMessage')} />
      )}
      {isAdding && <ContactSheet dogId={dog.id} onClose={() => setIsAdding(false)} />}
    </DogScreen>
  );
}
