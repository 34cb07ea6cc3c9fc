import {
  formatDate,
  formatDateTime,
  formatNumber,
  formatWeight,
  joinDetails,
  roundTo,
  type PlainDate,
} from '@/core/format';
import { getTranslator, type Language, type TFunction } from '@/core/i18n';
import { getSeverityLabel, getSymptomLabel } from '@/features/health';
import { formatPortion } from '@/features/meals';
import { renderPdfTable, type Html } from '@/ui/pdf';

import { describeVaccination, formatShortDate, type PassContent } from '../pass/pass-content';
import { renderPatientPdf, renderVaccineTable } from '../patient-pdf';

import { REPORT_SECTIONS, type Period, type ReportRecords, type ReportSection } from './report-records';
import { summarizeDoses, summarizeFeedings } from './summaries';
import { renderWeightFigure } from './weight-figure';

const MAX_LISTED_DATE_COUNT = 10;

export interface Report {
  pass: PassContent;
  period: Period;
  sections: readonly ReportSection[];
  /** The result of `selectReportRecords`. */
  records: ReportRecords;
}

interface SectionContext {
  records: ReportRecords;
  period: Period;
  language: Language;
  t: TFunction<'clinicPass'>;
}

const SECTION_RENDERERS: Record<ReportSection, (context: SectionContext) => Html[]> = {
  doses: renderDoses,
  symptoms: renderSymptoms,
  weights: renderWeights,
  feedings: renderFeedings,
  visits: renderVisits,
  vaccinations: renderVaccinations,
};

export function renderReportPdf(
  { pass, period, sections, records }: Report,
  photoBase64: string | null,
): string {
  const { language } = pass;
  const t = getTranslator('clinicPass', language);
  const periodText = [period.startDate, period.endDate]
    .map((date) => formatDate(date, 'medium', language))
    .join(' – ');
  return renderPatientPdf({
    title: joinDetails([t('report.title'), periodText]),
    pass,
    photoBase64,
    sections: REPORT_SECTIONS.filter((section) => sections.includes(section)).map((section) => ({
      title: t(`report.sections.${section}`),
      blocks: SECTION_RENDERERS[section]({ records, period, language, t }),
    })),
  });
}

function renderDoses({ records, period, language, t }: SectionContext): Html[] {
  function listDates(key: 'missedOn' | 'skippedOn' | 'repeatedOn', dates: PlainDate[]): string {
    const uniqueDates = [...new Set(dates)];
    const texts = uniqueDates
      .slice(0, MAX_LISTED_DATE_COUNT)
      .map((date) => formatShortDate(date, period.endDate, language));
    const omittedCount = uniqueDates.length - texts.length;
    const list = [...texts, omittedCount > 0 && t('report.earlierDays', { count: omittedCount })]
      .filter(Boolean)
      .join(', ');
    return list && t(`report.${key}`, { dates: list });
  }

  return renderPdfTable({
    columns: [
      { title: t('columns.medication'), widthPercent: 22 },
      { title: t('columns.dose'), widthPercent: 14 },
      { title: t('columns.given'), widthPercent: 11 },
      { title: t('columns.notGiven'), widthPercent: 17 },
      { title: t('columns.details') },
    ],
    rows: summarizeDoses(records.doses).map((summary) => [
      summary.title,
      summary.dose,
      formatNumber(summary.givenCount),
      formatNumber(summary.missedDates.length + summary.skippedDates.length),
      [
        listDates('missedOn', summary.missedDates),
        listDates('skippedOn', summary.skippedDates),
        listDates('repeatedOn', summary.repeatedDates),
      ]
        .filter(Boolean)
        .join('\n'),
    ]),
    emptyText: t('report.noneInPeriod'),
  });
}

function renderSymptoms({ records, language, t }: SectionContext): Html[] {
  return renderPdfTable({
    columns: [
      { title: t('columns.symptom'), widthPercent: 22 },
      { title: t('columns.time'), widthPercent: 25 },
      { title: t('columns.severity'), widthPercent: 20 },
      { title: t('columns.note') },
    ],
    rows: records.symptoms.map(({ kind, at, severity, note }) => [
      getSymptomLabel(kind, language),
      formatDateTime(at, language),
      joinDetails([`${severity}/5`, getSeverityLabel(severity, language)]),
      note,
    ]),
    emptyText: t('report.noneInPeriod'),
  });
}

function renderWeights({ records: { weights }, language, t }: SectionContext): Html[] {
  if (weights.length > 1) {
    return [renderWeightFigure(weights, language)];
  }
  return renderPdfTable({
    columns: [{ title: t('weight'), widthPercent: 22 }, { title: t('columns.date') }],
    rows: weights.map(({ kg, on }) => [formatWeight(kg), formatDate(on, 'medium', language)]),
    emptyText: t('report.noneInPeriod'),
  });
}

function renderFeedings({ records, language, t }: SectionContext): Html[] {
  return renderPdfTable({
    columns: [
      { title: t('columns.kind'), widthPercent: 22 },
      { title: t('columns.food'), widthPercent: 25 },
      { title: t('columns.entries'), widthPercent: 20 },
      { title: t('columns.dailyAmount') },
    ],
    rows: summarizeFeedings(records.feedings).map(({ kind, label, unit, entryCount, dailyAmount }) => [
      getTranslator('feeding', language)(`kinds.${kind}`),
      label,
      formatNumber(entryCount),
      formatPortion({ amount: dailyAmount && roundTo(dailyAmount, 1), unit, label: null }, language),
    ]),
    emptyText: t('report.noneInPeriod'),
  });
}

function renderVisits({ records, language, t }: SectionContext): Html[] {
  return renderPdfTable({
    columns: [
      { title: t('columns.reason'), widthPercent: 22 },
      { title: t('columns.visit'), widthPercent: 25 },
      { title: t('columns.note') },
    ],
    rows: records.visits.map(({ reason, at, clinic_name, notes }) => [
      reason,
      `${formatDate(at, 'medium', language)}\n${clinic_name}`,
      notes,
    ]),
    emptyText: t('report.noneInPeriod'),
  });
}

function renderVaccinations({ records, language }: SectionContext): Html[] {
  const vaccines = records.vaccinations.map((vaccination) => describeVaccination(vaccination, language));
  return renderVaccineTable(vaccines, language);
}
