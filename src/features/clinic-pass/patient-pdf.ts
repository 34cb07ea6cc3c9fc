import { joinDetails } from '@/core/format';
import { getTranslator, type Language } from '@/core/i18n';
import { renderPdfTable, type Html, type PdfSection } from '@/ui/pdf';

import { renderDogPdf } from './dog-pdf';
import type { PassContent, VaccineText } from './pass/pass-content';

interface PatientPdf {
  title: string;
  pass: PassContent;
  photoBase64: string | null;
  sections: PdfSection[];
}

/** A PDF for a vet, with the weight and the current medication before `sections`. */
export function renderPatientPdf({ title, pass, photoBase64, sections }: PatientPdf): string {
  const t = getTranslator('clinicPass', pass.language);
  return renderDogPdf({
    title,
    profile: pass,
    keyFact: pass.weight,
    photoBase64,
    sections: [{ title: t('medication'), blocks: renderMedicationTable(pass) }, ...sections],
    footer: joinDetails([t('footer'), pass.lastUpdated]),
  });
}

function renderMedicationTable({ medications, language }: PassContent): Html[] {
  const t = getTranslator('clinicPass', language);
  return renderPdfTable({
    columns: [
      { title: t('columns.medication'), widthPercent: 26 },
      { title: t('columns.dose'), widthPercent: 21 },
      { title: t('columns.schedule'), widthPercent: 34 },
      { title: t('columns.lastGiven') },
    ],
    rows: medications.map(({ name, dose, schedule, lastGiven }) => [name, dose, schedule, lastGiven]),
    emptyText: t('noneRecorded'),
  });
}

export function renderVaccineTable(vaccines: VaccineText[], language: Language): Html[] {
  const t = getTranslator('clinicPass', language);
  return renderPdfTable({
    columns: [
      { title: t('columns.vaccine'), widthPercent: 26 },
      { title: t('columns.givenOn'), widthPercent: 21 },
      { title: t('columns.dueOn') },
    ],
    rows: vaccines.map(({ name, givenOn, dueOn }) => [name, givenOn, dueOn]),
    emptyText: t('noneRecorded'),
  });
}
