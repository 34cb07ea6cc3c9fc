import { FilesIcon } from 'phosphor-react-native/src/icons/Files';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatPercent, joinDetails } from '@/core/format';
import { useTranslation } from '@/core/i18n';
import { getDocumentFile, useDogFile, useIsPending, useRecords, useUploadProgress } from '@/core/sync';
import { EmptyState, GroupedList, ProgressBar, Row, useIsLargeText } from '@/ui';

import { groupByPeriod, sortNewestFirst } from '../records/sections';

import { describeFile, isPdf, openDocument, type HealthDocument } from './documents';
import { FileTile } from './file-tile';

export function DocumentsTab({ dogId }: { dogId: string }): ReactElement {
  const { t } = useTranslation('health');
  const documents = useRecords('documents', dogId);
  const sections = useMemo(() => {
    const sortedDocuments = sortNewestFirst(documents, ({ created_at }) => created_at);
    return groupByPeriod(sortedDocuments, 'year', ({ created_at }) => created_at);
  }, [documents]);
  return (
    <GroupedList
      sections={sections}
      renderRow={(document) => <DocumentRow document={document} />}
      ListEmptyComponent={
        <EmptyState
          icon={FilesIcon}
          tone="appointment"
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
        />
      }
    />
  );
}

function DocumentRow({ document }: { document: HealthDocument }): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const thumbnail = useDogFile(isPdf(document.mime) ? null : getDocumentFile(document, 'thumbnail')).copy;
  const isLargeText = useIsLargeText();
  const isPending = useIsPending(document.id);
  const progress = useUploadProgress(document.id);
  const isUploading = progress !== null && !isPending;
  const details = joinDetails([
    formatDate(document.created_at, 'dayMonthShort'),
    describeFile(document.mime, document.size_bytes),
    isPending && t(progress === null ? 'common:pending' : 'documents.waiting'),
  ]);
  return (
    <Row
      leading={!isLargeText && <FileTile mime={document.mime} uri={thumbnail?.uri} />}
      title={document.title}
      subtitle={isUploading ? joinDetails([t('documents.uploading'), formatPercent(progress)]) : details}
      onPress={() => openDocument(document)}
    >
      {isUploading && (
        <View style={styles.progress}>
          <ProgressBar progress={progress} accessibilityLabel={t('documents.uploading')} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: 6 } });
