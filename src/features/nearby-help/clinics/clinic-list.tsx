import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Banner, PressableScale, Section, sizes, spacing, Text } from '@/ui';

import { useOpenUrl } from '../use-external-links';

import { formatRadius, MAX_DISTANCE_KM, NEAR_DISTANCE_KM, type Clinic } from './clinic';
import { ClinicCard } from './clinic-card';
import type { ClinicListing, ClinicSection } from './clinic-listing';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export interface ClinicListProps {
  listing: ClinicListing;
  /** The clinic whose marker was tapped. It comes first, directly below the map. */
  pinnedClinic: Clinic | undefined;
  onOpen: (clinicId: string) => void;
}

export function ClinicList({ listing, pinnedClinic, onOpen }: ClinicListProps): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const openUrl = useOpenUrl();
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
  credits: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
