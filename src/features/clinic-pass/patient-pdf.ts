import { joinDetails } from '@/core/format';
import { getTranslator, type Language } from '@/core/i18n';
import {
  renderPdfAlert,
  renderPdfDocument,
  renderPdfFacts,
  renderPdfSection,
  renderPdfTable,
  type Html,
  type HtmlContent,
  type PdfFact,
} from '@/ui/pdf';

import type { PassContent, PassField, VaccineText } from './pass/pass-content';

interface PatientPdf {
  title: string;
  pass: PassContent;
  photoBase64: string | null;
  sections: HtmlContent;
}

/** The page of the pass and of the vet report: who the dog is and what a vet must know first, then `sections`. */
export function renderPatientPdf({ title, pass, photoBase64, sections }: PatientPdf): string {
  const t = getTranslator('clinicPass', pass.language);
  const toFact = ({ label, value }: PassField): PdfFact => ({ label, value: value ?? t('noneRecorded') });
  const allergies = toFact(pass.allergies);
  return renderPdfDocument({
    language: pass.language,
    title,
    heading: pass.name,
    details: [pass.breed, pass.sexAndAge],
    photoBase64,
    content: [
      pass.allergies.value ? renderPdfAlert(allergies) : renderPdfFacts([allergies]),
      renderPdfFacts([pass.weight, pass.birthDate, pass.chipNumber].map(toFact)),
      renderPdfFacts([toFact(pass.conditions)]),
      renderPdfSection(t('medication'), renderMedicationTable(pass)),
      sections,
    ],
    footer: joinDetails([t('footer'), pass.lastUpdated]),
  });
}

function renderMedicationTable({ medications, language }: PassContent): Html {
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

export function renderVaccineTable(vaccines: VaccineText[], language: Language): Html {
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
