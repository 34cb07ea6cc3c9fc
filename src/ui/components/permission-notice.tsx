import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';

import { spacing } from '../theme';

import { Button } from './button';
import type { Icon } from './icon';
import { PromptCard } from './prompt-card';
import type { Action } from './section';

export interface PermissionNoticeProps {
  icon: Icon;
  title: string;
  /** One sentence on why the permission is needed. */
  message: string;
  /** Requests the permission. Omit it once denied: the button then opens the system settings. */
  requestAction?: Action;
  dismissAction?: Action;
}

export function PermissionNotice({
  icon,
  title,
  message,
  requestAction,
  dismissAction,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation('ui');
  const { systemSettings } = useServices();
  const action = requestAction ?? {
    label: t('openSettings'),
    onPress: () => void systemSettings.openAppSettings(),
  };
  return (
    <PromptCard icon={icon} tone={requestAction ? 'primary' : 'other'} title={title} message={message}>
      <View style={styles.actions}>
        {dismissAction && <Button variant="plain" size="small" {...dismissAction} style={styles.action} />}
        <Button variant="secondary" size="small" {...action} style={styles.action} />
      </View>
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1 },
});
