import { useDogs, useRecordsOfDogs, type Dog } from '@/core/sync';

import { sortContacts, type Contact } from './contact';

/** Leaves out the dogs that have no contact. */
export function useContactsByDog(): { dog: Dog; contacts: Contact[] }[] {
  const dogs = useDogs();
  const contacts = useRecordsOfDogs(
    'contacts',
    dogs.map((dog) => dog.id),
  );
  return dogs
    .map((dog) => ({
      dog,
      contacts: sortContacts(contacts.filter(({ dog_id }) => dog_id === dog.id)),
    }))
    .filter((group) => group.contacts.length > 0);
}
