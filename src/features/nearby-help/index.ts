export { CallRow } from './contacts/call-row';
export { sortContacts, type Contact } from './contacts/contact';
export { ContactsScreen } from './contacts/contacts-screen';
export { findPhoneNumbers } from './contacts/phone-numbers';
export { NearbyHelpScreen } from './nearby-help-screen';
export { useOpenUrl } from './use-external-links';
