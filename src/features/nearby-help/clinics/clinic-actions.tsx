import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Button, spacing, useScaledWidth } from '@/ui';

import { buildDirectionsUrl } from '../external-links';
import { useCallPhone, useOpenUrl } from '../use-external-links';

import { getClinicName, selectPhone, type Clinic } from './clinic';

const MIN_SIDE_BY_SIDE_WIDTH = 300;

/** Call and Directions. Without a phone number, the website takes the place of Call. */
export function ClinicActions({ clinic }: { clinic: Clinic }): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const callPhone = useCallPhone();
  const openUrl = useOpenUrl();
  const isSideBySide = useScaledWidth() >= MIN_SIDE_BY_SIDE_WIDTH;
  const name = getClinicName(clinic);
  const phone = selectPhone(clinic);
  const { website } = clinic;
  const directionsUrl = buildDirectionsUrl(clinic);
  const layout = { size: 'small', style: isSideBySide && styles.sharedWidth } as const;

  return (
    <View style={[styles.actions, isSideBySide && styles.row]}>
      {phone && (
        <Button
          {...layout}
          icon={PhoneIcon}
          label={t('call')}
          accessibilityLabel={t('callLabel', { name })}
          onPress={() => callPhone(phone)}
        />
      )}
      {!phone && website && (
        <Button
          {...layout}
          variant="secondary"
          icon={GlobeIcon}
          label={t('website')}
          onPress={() => openUrl(website)}
        />
      )}
      {directionsUrl && (
        <Button
          {...layout}
          variant="secondary"
          icon={ArrowBendUpRightIcon}
          label={t('directions')}
          accessibilityLabel={t('directionsLabel', { name })}
          onPress={() => openUrl(directionsUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  sharedWidth: { flex: 1, paddingHorizontal: spacing.xs },
});
