import { useMutation } from '@tanstack/react-query';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';

import { getErrorMessage, useApi } from '@/core/api';
import { useSessionActions } from '@/core/auth';
import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Banner, Button, Sheet, showToast, Text, TextField } from '@/ui';

interface DeletionSheetProps {
  /** The dogs that are deleted with the account. */
  dogNames: string[];
  onClose: () => void;
}

export function DeletionSheet({ dogNames, onClose }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const api = useApi();
  const { signOut } = useSessionActions();
  const [typedText, setTypedText] = useState('');
  const word = t('deletion.word');

  const deletion = useMutation({
    async mutationFn() {
      await api.delete('/me');
      await signOut();
      showToast({ message: t('deletion.done') });
    },
  });

  return (
    <Sheet
      title={t('deletion.confirmTitle')}
      onClose={onClose}
      footer={
        <>
          {deletion.error && (
            <Banner tone="danger" icon={WarningIcon} message={getErrorMessage(deletion.error)} />
          )}
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            isDisabled={typedText.trim().toUpperCase() !== word}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      <Text color="muted">
        {dogNames.length > 0
          ? t('deletion.summaryWithDogs', { dogs: formatList(dogNames) })
          : t('deletion.summary')}
      </Text>
      <TextField
        label={t('deletion.typeWord', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
