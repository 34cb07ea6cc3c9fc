import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/core/auth';
import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { Card, DogPortrait, spacing, Text } from '@/ui';

import { describeRole } from './member-list';
import type { InviteOffer } from './use-invite-offer';

/** Says whose dogs an invite is for, before the user joins. */
export function InviteOfferCard({ offer }: { offer: InviteOffer }): ReactElement {
  const { t } = useTranslation('members');
  const user = useCurrentUser();
  const hasNewDogs = offer.new_dogs.length > 0;
  const dogs = hasNewDogs ? offer.new_dogs : offer.dogs;
  const memberNotice = t(offer.owner_id === user.id ? 'join.ownInvite' : 'join.alreadyMember');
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
        <Text color="muted" align="center">
          {hasNewDogs ? t('join.invitedBy', { name: offer.owner_name }) : memberNotice}
        </Text>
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
