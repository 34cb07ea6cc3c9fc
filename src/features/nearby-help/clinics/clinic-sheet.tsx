import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { SirenIcon } from 'phosphor-react-native/src/icons/Siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useDogs } from '@/core/sync';
import { Row, RowGroup, Sheet, spacing, Text } from '@/ui';

import { useCallPhone, useOpenUrl } from '../use-external-links';

import { getClinicName, type Clinic } from './clinic';
import { ClinicActions } from './clinic-actions';
import { ClinicTags } from './clinic-tags';
import { OpeningHours } from './opening-hours';

export interface ClinicSheetProps {
  clinic: Clinic;
  onSave: () => void;
  onClose: () => void;
}

export function ClinicSheet({ clinic, onSave, onClose }: ClinicSheetProps): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const hasDogs = useDogs().length > 0;
  const callPhone = useCallPhone();
  const openUrl = useOpenUrl();
  const { website } = clinic;

  const rows = [
    ...clinic.emergency_phones.map((phone) => (
      <Row
        key={`emergency:${phone}`}
        icon={SirenIcon}
        tone="danger"
        title={phone}
        subtitle={t('emergencyPhone')}
        onPress={() => callPhone(phone)}
      />
    )),
    ...clinic.phones.map((phone) => (
      <Row
        key={phone}
        icon={PhoneIcon}
        title={phone}
        subtitle={t('phone')}
        onPress={() => callPhone(phone)}
      />
    )),
    website && <Row key="website" icon={GlobeIcon} title={t('website')} onPress={() => openUrl(website)} />,
    hasDogs && <Row key="save" icon={BookmarkSimpleIcon} title={t('contacts.saveClinic')} onPress={onSave} />,
  ].filter(Boolean);

  return (
    <Sheet title={getClinicName(clinic)} onClose={onClose} footer={<ClinicActions clinic={clinic} />}>
      <View style={styles.summary}>
        <Text selectable color="muted">
          {joinDetails([formatDistance(clinic.distance_km), clinic.address])}
        </Text>
        <ClinicTags clinic={clinic} />
      </View>
      {rows.length > 0 && <RowGroup>{rows}</RowGroup>}
      <OpeningHours clinic={clinic} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
