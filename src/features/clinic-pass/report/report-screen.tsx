import { BowlFoodIcon } from 'phosphor-react-native/src/icons/BowlFood';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { ThermometerHotIcon } from 'phosphor-react-native/src/icons/ThermometerHot';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';

import { formatNumber, useToday } from '@/core/format';
import { getLanguage, getTranslator, useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { DogGuard, DogScreen } from '@/features/dogs';
import { Banner, RowGroup, Section, SwitchRow, type Icon, type Tone } from '@/ui';

import { LanguageSwitch } from '../language-switch';
import { usePassContent } from '../pass/use-pass-content';
import { SharePdfButton } from '../share-pdf-button';

import { getDefaultPeriod, PeriodFields } from './period-fields';
import { renderReportPdf } from './report-pdf';
import { REPORT_SECTIONS, type ReportSection } from './report-records';
import { useReportRecords } from './use-report-records';

const SECTION_ICONS: Record<ReportSection, { icon: Icon; tone: Tone }> = {
  doses: { icon: PillIcon, tone: 'medication' },
  symptoms: { icon: ThermometerHotIcon, tone: 'prevention' },
  weights: { icon: ScalesIcon, tone: 'primary' },
  feedings: { icon: BowlFoodIcon, tone: 'feeding' },
  visits: { icon: StethoscopeIcon, tone: 'appointment' },
  vaccinations: { icon: ShieldCheckIcon, tone: 'prevention' },
};

export function ReportScreen(): ReactElement {
  return <DogGuard>{(dog) => <ReportOptions dog={dog} />}</DogGuard>;
}

function ReportOptions({ dog }: { dog: Dog }): ReactElement {
  const { t } = useTranslation(['clinicPass', 'common']);
  const [period, setPeriod] = useState(getDefaultPeriod(useToday()));
  const [sections, setSections] = useState<readonly ReportSection[]>(REPORT_SECTIONS);
  const [language, setLanguage] = useState(getLanguage);
  const pass = usePassContent(dog, language);
  const { records, isLoading, isIncomplete, retry } = useReportRecords(dog.id, period, sections);

  function describeSection(section: ReportSection): string {
    const count = records[section].length;
    if (!sections.includes(section)) {
      return t('report.leftOut');
    }
    return count === 0
      ? t('report.noneInPeriod')
      : t('report.entries', { count, value: formatNumber(count) });
  }

  return (
    <DogScreen
      dog={dog}
      title={t('report.title')}
      fallbackHref={`/dogs/${dog.id}/health`}
      footer={
        <SharePdfButton
          dog={dog}
          title={getTranslator('clinicPass', language)('report.title')}
          renderPdf={(photoBase64) => renderReportPdf({ pass, period, sections, records }, photoBase64)}
          isLoading={isLoading}
          isDisabled={isIncomplete || sections.length === 0}
        />
      }
    >
      <Section title={t('report.period')}>
        <PeriodFields value={period} onChange={setPeriod} />
        {isIncomplete && (
          <Banner
            tone="warning"
            icon={WarningIcon}
            message={t('report.incomplete')}
            action={{ label: t('common:retry'), onPress: retry }}
          />
        )}
      </Section>
      <Section title={t('report.contents')}>
        <RowGroup>
          {REPORT_SECTIONS.map((section) => (
            <SwitchRow
              key={section}
              {...SECTION_ICONS[section]}
              label={t(`report.sections.${section}`)}
              hint={describeSection(section)}
              value={sections.includes(section)}
              onChange={(isOn) =>
                setSections(isOn ? [...sections, section] : sections.filter((other) => other !== section))
              }
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('language')}>
        <LanguageSwitch value={language} onChange={setLanguage} />
      </Section>
    </DogScreen>
  );
}
