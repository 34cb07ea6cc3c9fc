import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '@/core/i18n';
import { useServices, type LocalFile } from '@/core/services';
import { Banner, PermissionNotice, Row, RowGroup, usePermission } from '@/ui';

import { CameraModal } from './camera-modal';

export interface PhotoSourcesProps {
  onPhoto: (photo: LocalFile) => void;
  /** Further rows of the group. */
  children?: ReactNode;
}

/** Rows that get a photo from the camera or the gallery, with the camera's permission states. */
export function PhotoSources({ onPhoto, children }: PhotoSourcesProps): ReactElement {
  const { t } = useTranslation('dogs');
  const { camera, mediaPicker } = useServices();
  const { status, requestPermission } = usePermission(camera);
  const [isCameraRequested, setIsCameraRequested] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function acceptPhoto(photo: LocalFile | null): void {
    setIsCameraRequested(false);
    setHasFailed(false);
    if (photo) {
      onPhoto(photo);
    }
  }

  function reportFailure(): void {
    setIsCameraRequested(false);
    setHasFailed(true);
  }

  return (
    <>
      <RowGroup>
        <Row icon={CameraIcon} title={t('photo.take')} onPress={() => setIsCameraRequested(true)} />
        <Row
          icon={ImagesIcon}
          title={t('photo.choose')}
          onPress={() => void mediaPicker.pickPhoto().then(acceptPhoto, reportFailure)}
        />
        {children}
      </RowGroup>
      {hasFailed && <Banner tone="danger" icon={WarningIcon} message={t('photo.failed')} />}
      {isCameraRequested && status === 'undetermined' && (
        <PermissionNotice
          icon={CameraIcon}
          title={t('photo.permissionTitle')}
          message={t('photo.permissionMessage')}
          requestAction={{ label: t('photo.allow'), onPress: () => void requestPermission() }}
        />
      )}
      {isCameraRequested && status === 'denied' && (
        <PermissionNotice
          icon={CameraIcon}
          title={t('photo.deniedTitle')}
          message={t('photo.deniedMessage')}
        />
      )}
      {isCameraRequested && status === 'granted' && (
        <CameraModal
          onPhoto={acceptPhoto}
          onError={reportFailure}
          onClose={() => setIsCameraRequested(false)}
        />
      )}
    </>
  );
}
