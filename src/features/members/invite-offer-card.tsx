import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Card, DogPortrait, spacing, Text } from '@/ui';

import { describeRole } from './member-list';
import type { InviteOffer } from './use-invite-offer';

/** Says whose dogs an invite is for, before the user joins. */
export function InviteOfferCard({ offer }: { offer: InviteOffer }): ReactElement {
  const { t } = useTranslation('members');
  const hasNewDogs = offer.new_dogs.length > 0;
  const dogs = hasNewDogs ? offer.new_dogs : offer.dogs;
  return (
    <Card>
      <View style={styles.portraits}>
        {dogs.map(({ id }) => (
          <DogPortrait key={id} seed={id} size={72} />
        ))}
      </View>
      <View aria-live="polite" style={styles.texts}>
        <Text variant="heading" align="center">
          {formatList(dogs.map(({ name }) => name))}
        </Text>
        {hasNewDogs && (
          <Text color="muted" align="center">
            {t('join.invitedBy', { name: offer.owner_name })}
          </Text>
        )}
        {hasNewDogs && offer.ends_on !== null && (
          <Text variant="captionStrong" color="primary" align="center">
            {describeRole({ role: 'caregiver', ends_on: offer.ends_on })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  portraits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  texts: { gap: spacing.xs },
});
