export { sortContacts, type Contact } from './contacts/contact';
export { ContactRow } from './contacts/contact-row';
export { ContactsScreen } from './contacts/contacts-screen';
export { NearbyHelpScreen } from './nearby-help-screen';
export { useCallPhone } from './use-external-links';
