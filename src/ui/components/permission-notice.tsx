import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';

import type { Icon } from './icon';
import { PromptActions, PromptCard } from './prompt-card';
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
      <PromptActions action={action} dismissAction={dismissAction} />
    </PromptCard>
  );
}
