import { useState, type ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending } from '@/core/sync';
import { Row, type RowProps } from '@/ui';

interface RecordRowProps<Item> extends Omit<RowProps, 'subtitle' | 'onPress'> {
  record: Item;
  details: Parameters<typeof joinDetails>[0];
  renderSheet: (record: Item, onClose: () => void) => ReactElement;
}

/** A row that opens its record's edit sheet. */
export function RecordRow<Item extends { id: string }>({
  record,
  details,
  renderSheet,
  ...rowProps
}: RecordRowProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isPending = useIsPending(record.id);
  // A copy, because a pull may change `record` and the list may recycle this row while the sheet is open.
  const [editedRecord, setEditedRecord] = useState<Item | null>(null);
  return (
    <>
      <Row
        {...rowProps}
        subtitle={joinDetails([...details, isPending && t('pending')])}
        onPress={() => setEditedRecord(record)}
      />
      {editedRecord && renderSheet(editedRecord, () => setEditedRecord(null))}
    </>
  );
}
