import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';

import { translateErrorCode, useTranslation } from '@/core/i18n';
import { useServices, type LocalFile } from '@/core/services';
import { useSubmitWrites } from '@/core/sync';
import { PhotoSources } from '@/features/dogs';
import { Banner, FormSheet, Row, RowGroup, Sheet, showToast, useZodForm } from '@/ui';

import { SuggestionField } from '../records/suggestion-field';

import { buildUploadWrite, describeFile, documentSchema, findFileErrorCode, suggestTitle } from './documents';
import { FileTile } from './file-tile';

interface AddDocumentSheetProps {
  dogId: string;
  onClose: () => void;
}

export function AddDocumentSheet({ dogId, onClose }: AddDocumentSheetProps): ReactElement {
  const [file, setFile] = useState<LocalFile | null>(null);
  return file ? (
    <TitleSheet dogId={dogId} file={file} onClose={onClose} />
  ) : (
    <SourceSheet onFile={setFile} onClose={onClose} />
  );
}

function SourceSheet({
  onFile,
  onClose,
}: {
  onFile: (file: LocalFile) => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('health');
  const { mediaPicker } = useServices();
  const [errorCode, setErrorCode] = useState<string | null>(null);

  function checkFile(file: LocalFile | null): void {
    const fileErrorCode = file && findFileErrorCode(file);
    setErrorCode(fileErrorCode);
    if (file && !fileErrorCode) {
      onFile(file);
    }
  }

  return (
    <Sheet title={t('documents.add')} onClose={onClose}>
      {errorCode && <Banner tone="danger" icon={WarningIcon} message={translateErrorCode(errorCode)} />}
      <PhotoSources onPhoto={checkFile}>
        <Row
          icon={FilePdfIcon}
          title={t('documents.choosePdf')}
          onPress={() => void mediaPicker.pickPdf().then(checkFile, () => setErrorCode('file_unreadable'))}
        />
      </PhotoSources>
    </Sheet>
  );
}

function TitleSheet({ dogId, file, onClose }: AddDocumentSheetProps & { file: LocalFile }): ReactElement {
  const { t } = useTranslation('health');
  const submitWrites = useSubmitWrites();
  const form = useZodForm(documentSchema, { title: suggestTitle(file) });

  async function saveDocument({ title }: z.output<typeof documentSchema>): Promise<void> {
    await submitWrites(buildUploadWrite(dogId, title, file));
    showToast({ message: t('saved', { label: title }) });
  }

  return (
    <FormSheet title={t('documents.add')} form={form} onSubmit={saveDocument} onClose={onClose}>
      <RowGroup>
        <Row
          leading={<FileTile mime={file.mimeType} uri={file.uri} />}
          title={describeFile(file.mimeType, file.sizeBytes)}
        />
      </RowGroup>
      <SuggestionField
        name="title"
        label={t('documents.title')}
        suggestions={Object.values(t('documents.commonTitles', { returnObjects: true }))}
      />
    </FormSheet>
  );
}
