import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';

import { Button } from './button';
import { EmptyState } from './empty-state';
import type { Icon } from './icon';

export interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
  icon?: Icon;
  isRetrying?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  title,
  icon = WarningCircleIcon,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  return (
    <EmptyState icon={icon} tone="other" title={title ?? t('loadFailed')} message={message}>
      <Button
        variant="secondary"
        icon={ArrowClockwiseIcon}
        label={t('common:retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
