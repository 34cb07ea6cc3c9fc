import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useMemberNames, useRecords } from '@/core/sync';
import { MemberAvatar, useMemberTones } from '@/features/dogs';
import { Divider, ProgressBar, spacing, Text } from '@/ui';

import { computeMemberShares, type WeeklyProgress } from './weekly-progress';

/** Renders nothing for an empty week, or for a dog that has had only one member. */
export function MemberShares({
  dogId,
  progress,
}: {
  dogId: string;
  progress: WeeklyProgress;
}): ReactElement | null {
  const { t } = useTranslation('activity');
  const getMemberName = useMemberNames(dogId);
  const getMemberTone = useMemberTones(dogId);
  const memberCount = useRecords('members', dogId).length;
  const shares = computeMemberShares(progress);
  if (shares.length === 0 || Math.max(memberCount, shares.length) < 2) {
    return null;
  }
  return (
    <>
      <Divider />
      {shares.map(({ userId, minutes }) => {
        const name = getMemberName(userId);
        return (
          <View key={userId ?? 'former'} style={styles.share}>
            <MemberAvatar dogId={dogId} userId={userId} size={32} />
            <View style={styles.details}>
              <View style={styles.labels}>
                <Text variant="captionStrong" style={styles.name}>
                  {name}
                </Text>
                <Text variant="caption" color="muted">
                  {formatDuration(minutes)}
                </Text>
              </View>
              <ProgressBar
                progress={minutes / progress.minutes}
                tone={getMemberTone(userId)}
                accessibilityLabel={t('week.memberShare', { name })}
              />
            </View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  share: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
