import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { createStyles, PressableScale, radii, Row, Sheet, spacing, Text, useTheme } from '@/ui';

import { DogImage } from '../dog-avatar';
import { PhotoSources } from '../photo/photo-sources';

import type { DogFormInput } from './dog-form-schema';

interface PhotoFieldProps {
  dogId: string;
  savedPhotoUri?: string;
}

export function PhotoField({ dogId, savedPhotoUri }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('dogs');
  const { field } = useController<DogFormInput, 'photo'>({ name: 'photo' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const uri =
    typeof field.value === 'object'
      ? field.value.uri
      : { unchanged: savedPhotoUri, removed: undefined }[field.value];

  function selectPhoto(photo: DogFormInput['photo']): void {
    field.onChange(photo);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PressableScale onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <View>
          <DogImage seed={dogId} uri={uri} size={112} />
          <View style={styles.badge}>
            <CameraIcon color={colors.onPrimary} size={18} weight="fill" />
          </View>
        </View>
        <Text variant="label" color="primary">
          {uri === undefined ? t('photo.add') : t('photo.change')}
        </Text>
      </PressableScale>
      {isSheetOpen && (
        <Sheet title={t('photo.title')} onClose={() => setIsSheetOpen(false)}>
          <PhotoSources onPhoto={selectPhoto}>
            {uri !== undefined && (
              <Row
                isDestructive
                icon={TrashIcon}
                title={t('photo.remove')}
                onPress={() => selectPhoto(savedPhotoUri === undefined ? 'unchanged' : 'removed')}
              />
            )}
          </PhotoSources>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
