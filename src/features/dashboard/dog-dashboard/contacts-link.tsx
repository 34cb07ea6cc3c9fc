import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Row, RowGroup } from '@/ui';

export function ContactsLink({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation(['dashboard', 'nearbyHelp']);
  return (
    <RowGroup>
      <Row
        icon={AddressBookIcon}
        tone="appointment"
        title={t('nearbyHelp:contacts.title')}
        subtitle={t('contactsHint')}
        onPress={() => router.push(`/dogs/${dogId}/contacts`)}
      />
    </RowGroup>
  );
}
