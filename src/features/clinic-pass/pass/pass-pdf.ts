import { joinDetails } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import { renderPdfTable } from '@/ui/pdf';

import { renderPatientPdf, renderVaccineTable } from '../patient-pdf';

import type { PassContent } from './pass-content';

export function renderPassPdf(pass: PassContent, photoBase64: string | null): string {
  const { language } = pass;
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
      { title: t('vaccines'), blocks: renderVaccineTable(pass.vaccines, language) },
      { title: t('contacts'), blocks: contactTable },
    ],
  });
}
