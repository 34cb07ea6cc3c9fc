import type { ReactElement } from 'react';

import { useToday } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords, type Dog } from '@/core/sync';
import { SharePdfButton } from '@/features/clinic-pass';
import { Card, Section, Text } from '@/ui';

import { renderCareSheet } from './care-sheet-pdf';

export function CareSheetSection({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation('members');
  const today = useToday();
  const records = {
    routines: useRecords('routines', dog.id),
    feedings: useRecords('feedings', dog.id),
    medications: useRecords('medications', dog.id),
    contacts: useRecords('contacts', dog.id),
  };
  return (
    <Section title={t('careSheet.title')}>
      <Card>
        <Text color="muted">{t('careSheet.explanation')}</Text>
        <SharePdfButton
          dog={dog}
          title={t('careSheet.title')}
          label={t('careSheet.action')}
          variant="secondary"
          renderPdf={(photoBase64) => renderCareSheet({ ...records, dog, today, photoBase64 })}
        />
      </Card>
    </Section>
  );
}
