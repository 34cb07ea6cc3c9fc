import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { Button, IconButton, spacing, Text, useIsLargeText } from '@/ui';

import { useCallPhone } from '../use-external-links';

import { preventPhoneWrapping } from './phone-numbers';

interface CallRowProps {
  title: string;
  subtitle: string;
  /** The numbers that `title` or `subtitle` names. */
  phones: string[];
  isLarge?: boolean;
}

/** Free text does not say whose number is which, so several `phones` get a button each that shows the number. */
export function CallRow({ title, subtitle, phones, isLarge = false }: CallRowProps): ReactElement {
  const { t } = useTranslation('nearbyHelp');
  const callPhone = useCallPhone();
  const isLargeText = useIsLargeText();
  const trailingPhone = phones.length === 1 && !isLargeText ? phones[0] : undefined;
  // Large text leaves no room for a long number on one line.
  const unwrappedPhones = isLargeText ? [] : phones;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant={isLarge ? 'subtitle' : 'rowTitle'}>
            {preventPhoneWrapping(title, unwrappedPhones)}
          </Text>
          <Text variant={isLarge ? 'body' : 'caption'} color="muted">
            {preventPhoneWrapping(subtitle, unwrappedPhones)}
          </Text>
        </View>
        {trailingPhone && (
          <IconButton
            icon={PhoneIcon}
            tone="primary"
            accessibilityLabel={t('callLabel', { name: title })}
            onPress={() => callPhone(trailingPhone)}
          />
        )}
      </View>
      {!trailingPhone && phones.length > 0 && (
        <View style={styles.buttons}>
          {phones.map((phone) => (
            <Button
              key={phone}
              variant="secondary"
              size="small"
              icon={PhoneIcon}
              label={phone}
              accessibilityLabel={t('callLabel', { name: phone })}
              onPress={() => callPhone(phone)}
              style={styles.button}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
