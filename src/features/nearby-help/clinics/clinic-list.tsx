import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Banner, Section, spacing } from '@/ui';

import { formatRadius, MAX_DISTANCE_KM, NEAR_DISTANCE_KM, type Clinic } from './clinic';
import { ClinicCard } from './clinic-card';
import type { ClinicListing, ClinicSection } from './clinic-listing';
import { DataCredits } from './data-credits';

export interface ClinicListProps {
  listing: ClinicListing;
  /** The clinic whose marker was tapped. It comes first, directly below the map. */
  pinnedClinic: Clinic | undefined;
  onOpen: (clinicId: string) => void;
}

export function ClinicList({ listing, pinnedClinic, onOpen }: ClinicListProps): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const { shortage, sections } = listing;
  const distance = formatRadius(shortage === 'noEmergency' ? NEAR_DISTANCE_KM : MAX_DISTANCE_KM);

  function renderCard(clinic: Clinic): ReactElement {
    const isSelected = clinic === pinnedClinic;
    return (
      <ClinicCard key={clinic.id} clinic={clinic} isSelected={isSelected} onPress={() => onOpen(clinic.id)} />
    );
  }

  function renderSection({ titleKey, clinics }: ClinicSection): ReactNode {
    const cards = clinics.filter((clinic) => clinic !== pinnedClinic).map(renderCard);
    return titleKey && cards.length > 0 ? (
      <Section key={titleKey} title={t(titleKey)}>
        {cards}
      </Section>
    ) : (
      cards
    );
  }

  return (
    <View style={styles.list}>
      {pinnedClinic && renderCard(pinnedClinic)}
      {shortage && (
        <Banner
          icon={WarningIcon}
          tone="warning"
          message={`${t(shortage, { distance })} ${t('callAdvice')}`}
        />
      )}
      {sections.map(renderSection)}
      <DataCredits />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
