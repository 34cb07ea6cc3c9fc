import { router } from 'expo-router';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatList } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useRecords } from '@/core/sync';
import { MemberAvatar } from '@/features/dogs';
import { selectActiveMembers } from '@/features/members';
import { createStyles, IconButton, PressableScale, radii, sizes, Text } from '@/ui';

// A third circle would cover the dog's drawing.
const MAX_CIRCLE_COUNT = 2;
const CIRCLE_SIZE = 30;

/** Shows the members, or offers an invite while the owner is the only one. */
export function PackButton({ dogId }: { dogId: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dashboard');
  const members = selectActiveMembers(useRecords('members', dogId));
  const openPack = (): void => router.push(`/dogs/${dogId}/pack`);
  if (members.length < 2) {
    return <IconButton icon={UserPlusIcon} accessibilityLabel={t('invite')} onPress={openPack} />;
  }
  const avatarCount = members.length > MAX_CIRCLE_COUNT ? MAX_CIRCLE_COUNT - 1 : members.length;
  return (
    <PressableScale
      aria-label={t('members', { names: formatList(members.map((member) => member.display_name)) })}
      onPress={openPack}
      style={styles.button}
    >
      {members.slice(0, avatarCount).map((member) => (
        <MemberAvatar key={member.id} dogId={dogId} userId={member.user_id} size={CIRCLE_SIZE} />
      ))}
      {members.length > avatarCount && (
        <View style={styles.counter}>
          <Text variant="captionStrong" allowFontScaling={false}>
            +{members.length - avatarCount}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  counter: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
