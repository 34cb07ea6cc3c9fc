import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/core/format';
import { getTranslator, useTranslation } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { useCallPhone } from '@/features/nearby-help';
import { IconButton, RowGroup, spacing, Text } from '@/ui';

import type { PassContent } from './pass-content';
import { PassFields } from './pass-fields';
import { PassHeader } from './pass-header';
import { findPhoneNumber } from './phone-number';

interface PassCardProps {
  dog: Dog;
  pass: PassContent;
  isLarge?: boolean;
}

export function PassCard({ dog, pass, isLarge = false }: PassCardProps): ReactElement {
  const { label, value: emergencyContact } = pass.emergencyContact;
  const tContacts = getTranslator('nearbyHelp', pass.language);
  return (
    <RowGroup accessibilityLanguage={pass.language}>
      <View>
        <PassHeader dog={dog} pass={pass} isLarge={isLarge} />
        <PassFields pass={pass} isLarge={isLarge} />
      </View>
      {emergencyContact !== null && (
        <CallRow
          title={emergencyContact}
          subtitle={label}
          phone={findPhoneNumber(emergencyContact)}
          isLarge={isLarge}
        />
      )}
      {pass.contacts.map(({ id, kind, name, phone }) => (
        <CallRow
          key={id}
          title={name}
          subtitle={joinDetails([tContacts(`contactKinds.${kind}`), phone])}
          phone={phone}
          isLarge={isLarge}
        />
      ))}
    </RowGroup>
  );
}

interface CallRowProps {
  title: string;
  subtitle: string;
  phone: string | null;
  isLarge: boolean;
}

/** Unlike `ContactRow`, it follows the pass's language and type size. */
function CallRow({ title, subtitle, phone, isLarge }: CallRowProps): ReactElement {
  const { t } = useTranslation('clinicPass');
  const callPhone = useCallPhone();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant={isLarge ? 'subtitle' : 'rowTitle'}>{title}</Text>
        <Text variant={isLarge ? 'body' : 'caption'} color="muted">
          {subtitle}
        </Text>
      </View>
      {phone !== null && (
        <IconButton
          icon={PhoneIcon}
          tone="primary"
          accessibilityLabel={t('call', { name: title })}
          onPress={() => callPhone(phone)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
