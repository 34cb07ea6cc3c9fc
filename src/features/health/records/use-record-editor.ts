import { useTranslation } from '@/core/i18n';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  useSubmitWrites,
  type RecordOf,
} from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { requestConfirmation, showToast } from '@/ui';

type HealthCollection = 'symptoms' | 'vaccinations' | 'vet_visits' | 'weights';

interface RecordEditorOptions<Collection extends HealthCollection> {
  collection: Collection;
  /** The record as it was when the form opened; undefined in a form that adds one. */
  original: RecordOf<Collection> | undefined;
  getLabel: (record: RecordOf<Collection>) => string;
  /** Set when another member logged `original`. Undo would store it under the user's name, so deleting asks first. */
  otherAuthorName?: string;
  onDeleted: () => void;
}

interface RecordEditor<Collection extends HealthCollection> {
  /** Creates `record`, or sends the fields in which it differs from `original`. */
  saveRecord: (record: RecordOf<Collection>) => Promise<void>;
  deleteRecord: (() => void) | undefined;
}

export function useRecordEditor<Collection extends HealthCollection>({
  collection,
  original,
  getLabel,
  otherAuthorName,
  onDeleted,
}: RecordEditorOptions<Collection>): RecordEditor<Collection> {
  const { t } = useTranslation(['health', 'common']);
  const submitWrites = useSubmitWrites();
  const runWrites = useUndoableWrites();

  async function saveRecord(record: RecordOf<Collection>): Promise<void> {
    const label = getLabel(record);
    const message = t('saved', { label });
    if (original) {
      await submitWrites(buildUpdateWrite({ collection, record: original, changes: record, label }));
      showToast({ message });
    } else {
      await submitWrites(buildCreateWrite({ collection, record, label }));
      showToast({ message, onUndo: () => void submitDelete(record) });
    }
  }

  function submitDelete(record: RecordOf<Collection>): Promise<boolean> {
    const options = { collection, record, label: getLabel(record) };
    return runWrites({
      writes: [buildDeleteWrite(options)],
      message: t('deleted', { label: options.label }),
      buildUndoWrites: otherAuthorName ? undefined : () => [buildCreateWrite(options)],
    });
  }

  async function deleteRecord(record: RecordOf<Collection>): Promise<void> {
    const isConfirmed =
      !otherAuthorName ||
      (await requestConfirmation({
        title: t('confirmDelete.title', { label: getLabel(record) }),
        message: t('confirmDelete.message', { name: otherAuthorName }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      }));
    if (isConfirmed && (await submitDelete(record))) {
      onDeleted();
    }
  }

  return { saveRecord, deleteRecord: original && (() => void deleteRecord(original)) };
}
