import { router, useLocalSearchParams } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { formatDate } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { useServices, type StoredFile } from '@/core/services';
import {
  getDocumentExtension,
  getDocumentFile,
  useDogFile,
  useRecord,
  type DogFileResult,
} from '@/core/sync';
import { DogGuard } from '@/features/dogs';
import { SyncBanner } from '@/features/sync-status';
import {
  Button,
  createStyles,
  EmptyState,
  ErrorState,
  IconButton,
  navigateBack,
  radii,
  ScreenScrollView,
  showToast,
  spacing,
  StackScreen,
  Text,
  useTheme,
} from '@/ui';

import { describeFile, isPdf, type HealthDocument } from './documents';
import { EditDocumentSheet } from './edit-document-sheet';
import { PdfDrawing } from './pdf-drawing';
import { ZoomableImage } from './zoomable-image';

const PDF_DRAWING_HEIGHT_SHARE = 0.28;

export function DocumentScreen(): ReactElement {
  return <DogGuard>{(dog) => <DocumentViewer dogId={dog.id} />}</DogGuard>;
}

function DocumentViewer({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { sharing } = useServices();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const document = useRecord('documents', dogId, documentId);
  const file = useDogFile(document ? getDocumentFile(document, 'file') : null);
  const [isEditing, setIsEditing] = useState(false);
  const fallbackHref = `/dogs/${dogId}/health?tab=documents` as const;

  if (!document) {
    return (
      <StackScreen title={t('tabs.documents')} fallbackHref={fallbackHref} banner={<SyncBanner />}>
        <EmptyState tone="other" title={t('documents.goneTitle')} message={t('documents.goneMessage')}>
          <Button label={t('documents.openList')} onPress={() => router.dismissTo(fallbackHref)} />
        </EmptyState>
      </StackScreen>
    );
  }

  const storedFile = file.copy && {
    path: file.copy.path,
    name: `${document.title}.${getDocumentExtension(document)}`,
    mimeType: document.mime,
  };

  function sendFile(send: (file: StoredFile) => Promise<void>, errorMessage: string): void {
    if (storedFile) {
      send(storedFile).catch(() => showToast({ kind: 'error', message: errorMessage }));
    }
  }

  return (
    <StackScreen
      title={document.title}
      subtitle={formatDate(document.created_at)}
      fallbackHref={fallbackHref}
      isScrollable={false}
      banner={<SyncBanner />}
      actions={
        <IconButton
          icon={PencilSimpleIcon}
          accessibilityLabel={t('documents.edit')}
          onPress={() => setIsEditing(true)}
        />
      }
      footer={
        <Button
          variant={isPdf(document.mime) ? 'secondary' : 'primary'}
          icon={ExportIcon}
          label={t('common:share')}
          isDisabled={!storedFile}
          onPress={() => sendFile(sharing.shareFile, t('documents.shareFailed'))}
        />
      }
    >
      <DocumentContent
        document={document}
        file={file}
        onOpenPdf={() => sendFile(sharing.previewPdf, t('documents.previewFailed'))}
      />
      {isEditing && (
        <EditDocumentSheet
          document={document}
          onDeleted={() => navigateBack(fallbackHref)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </StackScreen>
  );
}

interface DocumentContentProps {
  document: HealthDocument;
  file: DogFileResult;
  onOpenPdf: () => void;
}

function DocumentContent({ document, file, onOpenPdf }: DocumentContentProps): ReactElement {
  const { t } = useTranslation(['health', 'ui']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  if (!file.copy && file.error) {
    return (
      <ScreenScrollView>
        <ErrorState message={t('documents.downloadFailed')} onRetry={file.retry} />
      </ScreenScrollView>
    );
  }
  if (file.copy && isPdf(document.mime)) {
    return (
      <ScreenScrollView>
        <View style={styles.pdf}>
          <PdfDrawing size={height * PDF_DRAWING_HEIGHT_SHARE} />
          <Text color="muted">{describeFile(document.mime, document.size_bytes)}</Text>
          <Button label={t('documents.openPdf')} onPress={onOpenPdf} style={styles.openButton} />
        </View>
      </ScreenScrollView>
    );
  }
  return (
    <View style={styles.canvas}>
      {file.copy ? (
        <ZoomableImage uri={file.copy.uri} label={document.title} />
      ) : (
        <ActivityIndicator accessibilityLabel={t('ui:loading')} color={colors.primary} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  canvas: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: spacing.page,
    marginVertical: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: tones.other.soft,
  },
  pdf: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: tones.appointment.soft,
  },
  openButton: { minWidth: 200 },
}));
