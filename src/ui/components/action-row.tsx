import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTranslation } from '@/core/i18n';

import { useTheme } from '../theme';

import { Row, type RowProps } from './row';

export interface ActionRowProps extends Omit<RowProps, 'trailing'> {
  isLoading: boolean;
}

/** A row that starts slow work. While `isLoading`, it shows a spinner and takes no further press. */
export function ActionRow({ isLoading, onPress, ...rowProps }: ActionRowProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      onPress={() => !isLoading && onPress?.()}
      trailing={isLoading && <ActivityIndicator accessibilityLabel={t('loading')} color={colors.primary} />}
    />
  );
}
