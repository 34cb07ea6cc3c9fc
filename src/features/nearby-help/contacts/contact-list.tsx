import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/ui';

import { sortContacts, type Contact } from './contact';
import { ContactRow } from './contact-row';
import { ContactSheet } from './contact-sheet';

/** Contacts that open their form when tapped. */
export function ContactList({ contacts }: { contacts: readonly Contact[] }): ReactElement {
  const [editedContact, setEditedContact] = useState<Contact | null>(null);
  return (
    <>
      <RowGroup>
        {sortContacts(contacts).map((contact) => (
          <ContactRow key={contact.id} contact={contact} onPress={() => setEditedContact(contact)} />
        ))}
      </RowGroup>
      {editedContact && <ContactSheet contact={editedContact} onClose={() => setEditedContact(null)} />}
    </>
  );
}
