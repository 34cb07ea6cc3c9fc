import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { selectWrites, useDog, useSyncClient, useSyncState, type Write } from '@/core/sync';
import { Button, EmptyState, requestConfirmation, Row, RowGroup, spacing, StackScreen } from '@/ui';

import { useWriteErrorMessage } from './use-write-error-message';

export function FailedWritesScreen(): ReactElement {
  const { t } = useTranslation('syncStatus');
  const failedWrites = useSyncState(useShallow((state) => selectWrites(state, 'failed')));
  return (
    <StackScreen title={t('failedWrites.title')} fallbackHref="/">
      {failedWrites.map((write) => (
        <FailedWriteCard key={write.id} write={write} />
      ))}
      {failedWrites.length === 0 && <NoFailedWrites />}
    </StackScreen>
  );
}

/** A retried write is queued, not saved, until the server has accepted it. */
function NoFailedWrites(): ReactElement {
  const { t } = useTranslation('syncStatus');
  const queuedCount = useSyncState((state) => selectWrites(state, 'queued').length);
  return queuedCount > 0 ? (
    <EmptyState
      icon={CloudArrowUpIcon}
      tone="other"
      title={t('waiting', { count: queuedCount })}
      message={t('failedWrites.waitingMessage')}
    />
  ) : (
    <EmptyState
      icon={CloudCheckIcon}
      title={t('failedWrites.emptyTitle')}
      message={t('failedWrites.emptyMessage')}
    />
  );
}

function FailedWriteCard({ write }: { write: Write }): ReactElement {
  const { t } = useTranslation(['syncStatus', 'common']);
  const client = useSyncClient();
  const { id, dogId, label, error = { status: null, code: 'unknown' } } = write;
  const dog = useDog(dogId);
  const message = useWriteErrorMessage(dogId, error);

  async function discardWrite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('failedWrites.discardTitle', { label }),
      message: t('failedWrites.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.findEngine()?.discardWrite(id);
    }
  }

  return (
    <RowGroup>
      <View>
        <Row icon={WarningIcon} tone="danger" title={label} subtitle={joinDetails([dog?.name, message])} />
        <View style={styles.actions}>
          <Button
            size="small"
            variant="danger"
            label={t('common:discard')}
            accessibilityLabel={t('failedWrites.discardLabel', { label })}
            onPress={() => void discardWrite()}
            style={styles.action}
          />
          <Button
            size="small"
            variant="secondary"
            label={t('retry')}
            accessibilityLabel={t('failedWrites.retryLabel', { label })}
            onPress={() => void client.findEngine()?.retryWrite(id)}
            style={styles.action}
          />
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
  action: { flexGrow: 1 },
});
