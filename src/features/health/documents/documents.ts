import { router } from 'expo-router';
import { z } from 'zod';

import { createRequiredTextSchema, formatFileSize, joinDetails } from '@/core/format';
import { getTranslator } from '@/core/i18n';
import { createId } from '@/core/id';
import type { LocalFile } from '@/core/services';
import { buildCreateWrite, type RecordOf, type WriteInput } from '@/core/sync';

export type HealthDocument = RecordOf<'documents'>;

const MAX_FILE_BYTES = 10 * 1024 ** 2;
const MAX_TITLE_LENGTH = 120;
const PDF_MIME = 'application/pdf';

export const documentSchema = z.object({ title: createRequiredTextSchema(MAX_TITLE_LENGTH) });

export function isPdf(mime: string): boolean {
  return mime === PDF_MIME;
}

/** The error code with which the server would reject `file` for its size. */
export function findFileErrorCode({ sizeBytes }: LocalFile): 'file_empty' | 'file_too_large' | null {
  if (sizeBytes === 0) {
    return 'file_empty';
  }
  return sizeBytes > MAX_FILE_BYTES ? 'file_too_large' : null;
}

/** "Lab_result.pdf" gives "Lab result". A photo's file name is generated, so it gives no title. */
export function suggestTitle({ name, mimeType }: LocalFile): string {
  const title = isPdf(mimeType) ? name.replace(/\.pdf$/i, '').replaceAll('_', ' ') : '';
  return [...title].slice(0, MAX_TITLE_LENGTH).join('');
}

/** "PDF · 24 KB" */
export function describeFile(mime: string, sizeBytes: number): string {
  return joinDetails([
    getTranslator('health')(isPdf(mime) ? 'documents.pdf' : 'documents.photo'),
    formatFileSize(sizeBytes),
  ]);
}

export function buildUploadWrite(dogId: string, title: string, file: LocalFile): WriteInput {
  const id = createId();
  const record: HealthDocument = {
    id,
    dog_id: dogId,
    title,
    mime: isPdf(file.mimeType) ? PDF_MIME : 'image/jpeg',
    size_bytes: file.sizeBytes,
    storage_path: '',
    thumbnail_path: null,
    created_at: new Date().toISOString(),
  };
  return buildCreateWrite({ collection: 'documents', record, label: title, body: { id, title }, file });
}

export function openDocument({ id, dog_id }: HealthDocument): void {
  router.push(`/dogs/${dog_id}/documents/${id}`);
}
