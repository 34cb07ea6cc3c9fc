import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Row, RowGroup } from '@/ui';

/** What an emergency needs next, and then the screens on which the pass's fields are edited. */
export function PassLinks({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('clinicPass');
  const dogHref = `/dogs/${dogId}` as const;
  return (
    <>
      <RowGroup>
        <Row icon={FirstAidIcon} title={t('findVet')} onPress={() => router.dismissTo('/nearby-help')} />
        <Row
          icon={ClipboardTextIcon}
          title={t('report.title')}
          onPress={() => router.push(`${dogHref}/report`)}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={PencilSimpleIcon}
          title={t('editProfile')}
          onPress={() => router.push(`${dogHref}/edit`)}
        />
        <Row
          icon={HeartbeatIcon}
          title={t('healthRecords')}
          onPress={() => router.push(`${dogHref}/health`)}
        />
        <Row
          icon={AddressBookIcon}
          title={t('contacts')}
          onPress={() => router.push(`${dogHref}/contacts`)}
        />
      </RowGroup>
    </>
  );
}
