import type { ReactElement } from 'react';

import { useCurrentUser } from '@/core/auth';
import { useTranslation } from '@/core/i18n';
import { displayNameSchema, useSaveDisplayName } from '@/features/auth';
import { FormSheet, FormTextField, useZodForm } from '@/ui';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const form = useZodForm(displayNameSchema, { displayName: useCurrentUser().display_name });
  return (
    <FormSheet title={t('changeName')} form={form} onSubmit={useSaveDisplayName()} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth:name.label')}
        hint={t('auth:name.message')}
        autoCapitalize="words"
        autoComplete="given-name"
      />
    </FormSheet>
  );
}
