import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import type { Dog } from '@/core/sync';
import { CallRow, findPhoneNumbers } from '@/features/nearby-help';
import { RowGroup } from '@/ui';

import type { PassContent } from './pass-content';
import { PassFields } from './pass-fields';
import { PassHeader } from './pass-header';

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
          phones={findPhoneNumbers(emergencyContact)}
          isLarge={isLarge}
        />
      )}
      {pass.contacts.map(({ id, kind, name, phone }) => (
        <CallRow
          key={id}
          title={name}
          subtitle={joinDetails([tContacts(`contactKinds.${kind}`), phone])}
          phones={[phone]}
          isLarge={isLarge}
        />
      ))}
    </RowGroup>
  );
}
