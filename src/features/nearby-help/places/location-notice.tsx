import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';

import { useTranslation } from '@/core/i18n';
import { Banner, PermissionNotice, type Permission } from '@/ui';

export interface LocationNoticeProps {
  permission: Permission;
  hasFailed: boolean;
}

/** Says why the device has no position. */
export function LocationNotice({ permission, hasFailed }: LocationNoticeProps): ReactElement | null {
  const { t } = useTranslation('nearbyHelp');
  switch (permission.status) {
    case null:
      return null;
    case 'undetermined':
      return (
        <PermissionNotice
          icon={MapPinIcon}
          title={t('location.requestTitle')}
          message={t('location.requestMessage')}
          requestAction={{ label: t('location.allow'), onPress: () => void permission.requestPermission() }}
        />
      );
    case 'denied':
      return (
        <PermissionNotice
          icon={GpsSlashIcon}
          title={t('location.deniedTitle')}
          message={t('location.deniedMessage')}
        />
      );
    case 'granted':
      return hasFailed ? (
        <Banner icon={GpsSlashIcon} tone="warning" message={t('location.failed')} />
      ) : (
        <Banner icon={CrosshairIcon} message={t('location.locating')} />
      );
  }
}
