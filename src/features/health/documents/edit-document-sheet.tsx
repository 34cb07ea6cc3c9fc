import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { buildDeleteWrite, buildUpdateWrite, useSubmitWrites } from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { FormSheet, FormTextField, requestConfirmation, useZodForm } from '@/ui';

import { documentSchema, type HealthDocument } from './documents';

interface EditDocumentSheetProps {
  document: HealthDocument;
  onDeleted: () => void;
  onClose: () => void;
}

export function EditDocumentSheet({ document, onDeleted, onClose }: EditDocumentSheetProps): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const submitWrites = useSubmitWrites();
  const runWrites = useUndoableWrites();
  const form = useZodForm(documentSchema, { title: document.title });
  const writeOptions = { collection: 'documents', record: document, label: document.title } as const;

  async function deleteDocument(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.deleteTitle', { title: document.title }),
      message: t('documents.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    const message = t('deleted', { label: document.title });
    if (isConfirmed && (await runWrites({ writes: [buildDeleteWrite(writeOptions)], message }))) {
      onDeleted();
    }
  }

  return (
    <FormSheet
      title={t('documents.edit')}
      form={form}
      onSubmit={(changes) => submitWrites(buildUpdateWrite({ ...writeOptions, changes }))}
      onDelete={() => void deleteDocument()}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="title" label={t('documents.title')} />
    </FormSheet>
  );
}
