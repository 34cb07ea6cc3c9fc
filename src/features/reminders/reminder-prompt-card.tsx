import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { selectDogs, selectRecords, useSyncState, type SyncState } from '@/core/sync';
import { Button, Card, IconTile, spacing, Text } from '@/ui';

import { useNotificationPermission } from './use-notification-permission';

function selectNeedsNotifications(state: SyncState, dogId?: string): boolean {
  const dogIds = dogId ? [dogId] : selectDogs(state).map(({ id }) => id);
  return dogIds.some(
    (id) =>
      selectRecords(state, 'tasks', id).some((task) => task.state === 'open') ||
      selectRecords(state, 'members', id).filter((member) => !member.is_former).length > 1,
  );
}

/** Asks for the notification permission once there is an open task or a second member. */
export function ReminderPromptCard({ dogId }: { dogId?: string }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { status, isPromptAnswered, requestPermission, dismissPrompt } = useNotificationPermission();
  const needsNotifications = useSyncState((state) => selectNeedsNotifications(state, dogId));

  if (status !== 'undetermined' || isPromptAnswered || !needsNotifications) {
    return null;
  }
  return (
    <Card>
      <View style={styles.explanation}>
        <IconTile icon={BellRingingIcon} tone="primary" />
        <View style={styles.texts}>
          <Text variant="rowTitle">{t('prompt.title')}</Text>
          <Text variant="caption" color="muted">
            {t('prompt.message')}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button variant="plain" size="small" label={t('prompt.dismiss')} onPress={dismissPrompt} />
        <Button variant="secondary" size="small" label={t('prompt.allow')} onPress={requestPermission} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
