import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Button } from '@/ui';

import { AddMedicationSheet } from './medication-sheets';

export function AddMedicationButton({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('medications');
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button icon={PlusIcon} label={t('add')} onPress={() => setIsAdding(true)} />
      {isAdding && <AddMedicationSheet dogId={dogId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
