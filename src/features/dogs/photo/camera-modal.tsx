import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/core/i18n';
import { useServices, type CameraPreviewHandle, type LocalFile } from '@/core/services';
import { brandColors, Button, IconButton, PressableScale, radii, spacing } from '@/ui';

const SHUTTER_SIZE = 76;

interface CameraModalProps {
  onPhoto: (photo: LocalFile) => void;
  onError: () => void;
  onClose: () => void;
}

/** Requires the camera permission. */
export function CameraModal({ onPhoto, onError, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation(['dogs', 'common']);
  const { Preview } = useServices().camera;
  const insets = useSafeAreaInsets();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [canCapture, setCanCapture] = useState(false);
  const [photo, setPhoto] = useState<LocalFile | null>(null);

  function capturePhoto(): void {
    setCanCapture(false);
    previewRef.current?.takePhoto().then(setPhoto, onError);
  }

  return (
    <Modal
      aria-label={t('photo.take')}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton icon={XIcon} accessibilityLabel={t('common:close')} onPress={onClose} />
        </View>
        <View style={styles.viewfinder}>
          {photo ? (
            <Image
              source={{ uri: photo.uri }}
              accessibilityLabel={t('photo.preview')}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Preview ref={previewRef} onReady={() => setCanCapture(true)} />
          )}
        </View>
        <View style={styles.controls}>
          {photo ? (
            <>
              <Button
                variant="secondary"
                label={t('photo.retake')}
                onPress={() => setPhoto(null)}
                style={styles.choice}
              />
              <Button label={t('photo.use')} onPress={() => onPhoto(photo)} style={styles.choice} />
            </>
          ) : (
            <PressableScale
              aria-label={t('photo.shutter')}
              disabled={!canCapture}
              haptic="light"
              onPress={capturePhoto}
              style={styles.shutter}
            >
              <View style={styles.shutterCenter} />
            </PressableScale>
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brandColors.camera },
  header: { alignItems: 'flex-start', paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  viewfinder: { flex: 1, borderRadius: radii.sheet, overflow: 'hidden' },
  controls: {
    minHeight: SHUTTER_SIZE + 2 * spacing.page,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.page,
  },
  choice: { flexGrow: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: brandColors.onForest,
  },
  shutterCenter: { flex: 1, borderRadius: radii.pill, backgroundColor: brandColors.onForest },
});
