import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useIsPending } from '@/core/sync';
import { IconButton, Row, spacing } from '@/ui';

import { buildDirectionsUrl } from '../external-links';
import { useCallPhone, useOpenUrl } from '../use-external-links';

import type { Contact } from './contact';

export interface ContactRowProps {
  contact: Contact;
  onPress?: () => void;
}

export function ContactRow({ contact, onPress }: ContactRowProps): ReactElement {
  const { t } = useTranslation(['nearbyHelp', 'common']);
  const callPhone = useCallPhone();
  const openUrl = useOpenUrl();
  const isPending = useIsPending(contact.id);
  const { name, kind, phone } = contact;
  const directionsUrl = buildDirectionsUrl(contact);

  return (
    <Row
      title={name}
      subtitle={joinDetails([
        kind !== 'other' && t(`contactKinds.${kind}`),
        // No-break spaces keep the number on one line.
        phone.replaceAll(' ', '\u00a0'),
        isPending && t('common:pending'),
      ])}
      onPress={onPress}
      trailing={
        <View style={styles.actions}>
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
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.sm } });
