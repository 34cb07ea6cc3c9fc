import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';

import { getErrorMessage, isUnreachableError } from '@/core/api';
import { useTranslation } from '@/core/i18n';
import { IconButton, Row, RowGroup } from '@/ui';

import { useSearchInMaps } from './use-external-links';

interface SearchErrorProps {
  /** Null when no request was sent, because the phone is offline. */
  error: Error | null;
  placeName?: string;
  onRetry?: () => void;
}

/**
 * Two rows high, so that the saved contacts below it stay in view. The maps app works while only our server is
 * down, and with downloaded maps also offline.
 */
export function SearchError({ error, placeName, onRetry }: SearchErrorProps): ReactElement {
  const { t } = useTranslation(['nearbyHelp', 'common']);
  const searchInMaps = useSearchInMaps();
  const notice =
    error === null || isUnreachableError(error)
      ? { icon: CloudSlashIcon, title: t('offline.title'), subtitle: t('offline.message') }
      : { icon: WarningIcon, title: t('searchFailed'), subtitle: getErrorMessage(error) };
  return (
    <RowGroup role="status">
      <Row
        {...notice}
        tone="other"
        trailing={
          onRetry && (
            <IconButton icon={ArrowClockwiseIcon} accessibilityLabel={t('common:retry')} onPress={onRetry} />
          )
        }
      />
      <Row icon={MapTrifoldIcon} title={t('maps.open')} onPress={() => searchInMaps(placeName)} />
    </RowGroup>
  );
}
