import { useServices, type PermissionStatus } from '@/core/services';
import { usePreference } from '@/core/sync';
import { usePermission } from '@/ui';

import { IS_PROMPT_ANSWERED } from './reminder-settings';

interface NotificationPermission {
  status: PermissionStatus | null;
  isPromptAnswered: boolean;
  requestPermission: () => void;
  dismissPrompt: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const permission = usePermission(useServices().notifications);
  const [isPromptAnswered, setIsPromptAnswered] = usePreference(IS_PROMPT_ANSWERED);
  return {
    status: permission.status,
    isPromptAnswered,
    // Saving a preference also makes the scheduler read the permission again.
    requestPermission: () => void permission.requestPermission().then(() => setIsPromptAnswered(true)),
    dismissPrompt: () => void setIsPromptAnswered(true),
  };
}
