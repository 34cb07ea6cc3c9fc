import { router } from 'expo-router';
import { PawPrintIcon } from 'phosphor-react-native/src/icons/PawPrint';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { IconButton, Row, RowGroup, Sheet } from '@/ui';

export function AddDogButton(): ReactElement {
  const { t } = useTranslation('dashboard');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openRoute(path: string): void {
    setIsSheetOpen(false);
    router.push(path);
  }

  return (
    <>
      <IconButton icon={PlusIcon} accessibilityLabel={t('list.add')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t('list.addTitle')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            <Row
              icon={PawPrintIcon}
              title={t('list.addDog')}
              subtitle={t('list.addDogHint')}
              onPress={() => openRoute('/dogs/new')}
            />
            <Row
              icon={TicketIcon}
              tone="appointment"
              title={t('list.join')}
              subtitle={t('list.joinHint')}
              onPress={() => openRoute('/join')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
