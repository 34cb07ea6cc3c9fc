import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending } from '@/core/sync';
import { IconButton, Row, spacing, Text, useIsLargeText } from '@/ui';

import { buildDirectionsUrl } from '../external-links';
import { useCallPhone, useOpenUrl } from '../use-external-links';

import type { ContactDetails } from './contact';
import { preventPhoneWrapping } from './phone-numbers';

export interface ContactRowProps {
  contact: ContactDetails & { id: string };
  showsAddress?: boolean;
  onPress?: () => void;
}

export function ContactRow({ contact, showsAddress = false, onPress }: ContactRowProps): ReactElement {
  const { t } = useTranslation(['nearbyHelp', 'common']);
  const callPhone = useCallPhone();
  const openUrl = useOpenUrl();
  const isPending = useIsPending(contact.id);
  const isLargeText = useIsLargeText();
  const { name, kind, phone, address } = contact;
  const directionsUrl = buildDirectionsUrl(contact);
  const actions = (
    <View style={[styles.actions, isLargeText && styles.actionsBelow]}>
      {directionsUrl && (
        <IconButton
          icon={ArrowBendUpRightIcon}
          accessibilityLabel={t('directionsLabel', { name })}
          onPress={() => openUrl(directionsUrl)}
        />
      )}
      <IconButton
        icon={PhoneIcon}
        tone={kind === 'emergency' ? 'danger' : 'primary'}
        accessibilityLabel={t('callLabel', { name })}
        onPress={() => callPhone(phone)}
      />
    </View>
  );

  return (
    <View>
      <Row
        title={name}
        subtitle={joinDetails([
          kind !== 'other' && t(`contactKinds.${kind}`),
          preventPhoneWrapping(phone, [phone]),
          isPending && t('common:pending'),
        ])}
        onPress={onPress}
        trailing={!isLargeText && actions}
      >
        {showsAddress && address && (
          <Text variant="caption" color="muted">
            {address}
          </Text>
        )}
      </Row>
      {isLargeText && actions}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  actionsBelow: { justifyContent: 'flex-end', padding: 14, paddingTop: 0 },
});
