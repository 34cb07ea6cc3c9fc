import { useTranslation } from '@/core/i18n';
import {
  buildCreateWrite,
  buildDeleteWrite,
  buildUpdateWrite,
  useSubmitWrites,
  type RecordOf,
} from '@/core/sync';
import { useUndoableWrites } from '@/features/sync-status';
import { showToast } from '@/ui';

type HealthCollection = 'symptoms' | 'vaccinations' | 'vet_visits' | 'weights';

interface RecordEditorOptions<Collection extends HealthCollection> {
  collection: Collection;
  /** The record as it was when the form opened; undefined in a form that adds one. */
  original: RecordOf<Collection> | undefined;
  getLabel: (record: RecordOf<Collection>) => string;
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
  onDeleted,
}: RecordEditorOptions<Collection>): RecordEditor<Collection> {
  const { t } = useTranslation('health');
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
      showToast({ message, onUndo: () => void deleteWithUndo(record) });
    }
  }

  function deleteWithUndo(record: RecordOf<Collection>): Promise<boolean> {
    const options = { collection, record, label: getLabel(record) };
    return runWrites({
      writes: [buildDeleteWrite(options)],
      message: t('deleted', { label: options.label }),
      buildUndoWrites: () => [buildCreateWrite(options)],
    });
  }

  return {
    saveRecord,
    deleteRecord:
      original && (() => void deleteWithUndo(original).then((isDeleted) => isDeleted && onDeleted())),
  };
}
