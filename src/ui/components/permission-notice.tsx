import type { ReactElement } from 'react';
import { useTranslation } from '@/core/i18n';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/core/services';

import { spacing } from '../theme';

import { Button } from './button';
import { Card } from './card';
import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import type { Action } from './section';
import { Text } from './text';

export interface PermissionNoticeProps {
  icon: Icon;
  title: string;
  /** One sentence on why the permission is needed. */
  message: string;
  /** Requests the permission. Omit it once denied: the button then opens the system settings. */
  requestAction?: Action;
}

export function PermissionNotice({
  icon,
  title,
  message,
  requestAction,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation('ui');
  const { systemSettings } = useServices();
  const action = requestAction ?? {
    label: t('openSettings'),
    onPress: () => void systemSettings.openAppSettings(),
  };
  return (
    <Card>
      <View style={styles.explanation}>
        <IconTile icon={icon} tone={requestAction ? 'primary' : 'other'} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </View>
      </View>
      <Button variant="secondary" size="small" {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
