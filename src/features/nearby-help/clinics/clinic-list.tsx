import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Banner, PressableScale, Section, sizes, spacing, Text } from '@/ui';

import { useOpenUrl } from '../use-external-links';

import { formatRadius, MAX_DISTANCE_KM, NEAR_DISTANCE_KM, type Clinic, type ClinicFilter } from './clinic';
import { ClinicCard } from './clinic-card';
import type { ClinicSections } from './clinic-sections';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export interface ClinicListProps {
  filter: ClinicFilter;
  sections: ClinicSections;
  /** The clinic whose marker was tapped. It comes first, directly below the map. */
  pinnedClinic: Clinic | undefined;
  onOpen: (clinicId: string) => void;
}

export function ClinicList({ filter, sections, pinnedClinic, onOpen }: ClinicListProps): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const openUrl = useOpenUrl();
  const excludePinned = (clinics: Clinic[]): Clinic[] => clinics.filter((clinic) => clinic !== pinnedClinic);
  const matches = excludePinned(sections.matches);
  const practices = sections.fallbackPractices && excludePinned(sections.fallbackPractices);
  const shortageMessage =
    filter === 'emergency'
      ? t('noEmergency', { distance: formatRadius(NEAR_DISTANCE_KM) })
      : t('noneOpen', { distance: formatRadius(MAX_DISTANCE_KM) });

  function renderCard(clinic: Clinic): ReactElement {
    const isSelected = clinic === pinnedClinic;
    return (
      <ClinicCard key={clinic.id} clinic={clinic} isSelected={isSelected} onPress={() => onOpen(clinic.id)} />
    );
  }

  return (
    <View style={styles.list}>
      {pinnedClinic && renderCard(pinnedClinic)}
      {practices ? (
        <View style={styles.sections}>
          <Banner icon={WarningIcon} tone="warning" message={`${shortageMessage} ${t('callAdvice')}`} />
          {practices.length > 0 && (
            <Section title={t('nearestPractices')}>{practices.map(renderCard)}</Section>
          )}
          {matches.length > 0 && <Section title={t('emergencyClinics')}>{matches.map(renderCard)}</Section>}
        </View>
      ) : (
        matches.map(renderCard)
      )}
      <PressableScale role="link" onPress={() => openUrl(COPYRIGHT_URL)} style={styles.credits}>
        <Text variant="caption" color="muted" align="center">
          {t('credits')}
        </Text>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  sections: { gap: spacing.lg },
  credits: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
