import { joinDetails } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import { renderPdfSection, renderPdfTable, renderPdfText } from '@/ui/pdf';

import { renderPatientPdf, renderVaccineTable } from '../patient-pdf';

import type { PassContent } from './pass-content';

export function renderPassPdf(pass: PassContent, photoBase64: string | null): string {
  const { language, emergencyContact } = pass;
  const t = getTranslator('clinicPass', language);
  const contactTable = renderPdfTable({
    columns: [
      { title: t('columns.name'), widthPercent: 26 },
      { title: t('columns.phone'), widthPercent: 21 },
      { title: t('columns.details') },
    ],
    rows: pass.contacts.map(({ kind, name, phone, address }) => [
      name,
      phone,
      joinDetails([getTranslator('nearbyHelp', language)(`contactKinds.${kind}`), address]),
    ]),
    emptyText: t('noneRecorded'),
  });
  return renderPatientPdf({
    title: t('title'),
    pass,
    photoBase64,
    sections: [
      renderPdfSection(t('vaccines'), renderVaccineTable(pass.vaccines, language)),
      renderPdfSection(
        emergencyContact.label,
        renderPdfText(emergencyContact.value ?? t('noneRecorded'), { isMuted: !emergencyContact.value }),
      ),
      pass.contacts.length > 0 && renderPdfSection(t('contacts'), contactTable),
    ],
  });
}
