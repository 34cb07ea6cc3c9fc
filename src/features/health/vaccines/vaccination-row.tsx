import { PaperclipIcon } from 'phosphor-react-native/src/icons/Paperclip';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, formatDate, useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecord } from '@/core/sync';
import { Button, Divider, IconButton, spacing, Tag, Text } from '@/ui';

import { openDocument } from '../documents/documents';
import { RecordRow } from '../records/record-row';

import { VaccinationSheet } from './vaccination-sheet';
import { getVaccineLabel, type Vaccination } from './vaccinations';

const DUE_TAG_DAY_COUNT = 30;

interface VaccinationRowProps {
  vaccination: Vaccination;
  isLatest: boolean;
  onRecordBooster: () => void;
}

export function VaccinationRow({
  vaccination,
  isLatest,
  onRecordBooster,
}: VaccinationRowProps): ReactElement {
  const { t } = useTranslation('health');
  const document = useRecord('documents', vaccination.dog_id, vaccination.document_id);
  const name = getVaccineLabel(vaccination.name);
  return (
    <>
      <RecordRow
        record={vaccination}
        icon={ShieldCheckIcon}
        tone={isLatest ? 'prevention' : 'other'}
        title={name}
        details={[t('vaccines.given', { date: formatDate(vaccination.given_on) })]}
        trailing={
          document && (
            <IconButton
              icon={PaperclipIcon}
              accessibilityLabel={t('documents.open', { title: document.title })}
              onPress={() => openDocument(document)}
            />
          )
        }
        renderSheet={(record, onClose) => (
          <VaccinationSheet dogId={record.dog_id} vaccination={record} onClose={onClose} />
        )}
      />
      {isLatest && (
        <>
          <Divider />
          <View style={styles.footer}>
            <DueStatus dueOn={vaccination.due_on} />
            <Button
              variant="plain"
              size="small"
              label={t('vaccines.recordBooster')}
              accessibilityLabel={`${t('vaccines.recordBooster')}, ${name}`}
              onPress={onRecordBooster}
            />
          </View>
        </>
      )}
    </>
  );
}

function DueStatus({ dueOn }: { dueOn: Vaccination['due_on'] }): ReactElement {
  const { t } = useTranslation('health');
  const today = useToday();
  const dayCount = dueOn === null ? Infinity : countDaysBetween(today, dueOn);
  return (
    <View style={styles.status}>
      {dueOn !== null && dayCount < 0 && (
        <Tag tone="danger" label={t('vaccines.overdue', { date: formatDate(dueOn) })} />
      )}
      {dayCount === 0 && <Tag tone="warning" label={t('vaccines.dueToday')} />}
      {dayCount > 0 && dayCount <= DUE_TAG_DAY_COUNT && (
        <Tag tone="warning" label={t('vaccines.dueIn', { count: dayCount })} />
      )}
      {dayCount > DUE_TAG_DAY_COUNT && (
        <Text variant="caption" color="muted">
          {dueOn === null ? t('vaccines.noDueDate') : t('vaccines.due', { date: formatDate(dueOn) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 2,
  },
  status: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
