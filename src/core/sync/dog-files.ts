import { ApiError } from '@/core/api/api-error';
import { compareInstants, MINUTE_MS } from '@/core/format/dates';

import type { EngineContext } from './engine-context';
import { indexById } from './merge-changes';
import { getDogDirectory } from './record-cache';
import { getCollectionPath, type Dog, type RecordOf } from './records';
import type { SyncState } from './sync-store';

// With at most 10 MB each, this bounds what a new member downloads over mobile data.
const PREFETCHED_DOCUMENT_COUNT = 5;
// A pull can run every 5 s, and an interrupted download starts again from its first byte.
const PREFETCH_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** A file of the server that belongs to a record. Its copy is removed with the record, the dog or the user. */
export interface DogFile {
  dogId: string;
  /** The id of a document, or of the dog for its photo. */
  recordId: string;
  /** Must change whenever the content does. */
  name: string;
  /** Relative to `/api/v1`. */
  apiPath: string;
}

export interface DogFiles {
  /** Returns the file's path in the `FileStore`, after downloading it if it is not there yet. */
  fetchFile: (file: DogFile) => Promise<string>;
  /**
   * Removes the files of records that changed or went since `previous`, and downloads each dog's photo. It also
   * starts to download each dog's newest documents, without waiting for them.
   */
  refreshFiles: (previous: SyncState['serverDogs']) => Promise<void>;
}

export function getPhotoApiPath(dogId: string): string {
  return `/dogs/${dogId}/photo`;
}

export function getPhotoFile(dog: Dog): DogFile | null {
  const name = dog.photo_path?.split('/').at(-1);
  return name ? { dogId: dog.id, recordId: dog.id, name, apiPath: getPhotoApiPath(dog.id) } : null;
}

export function getDocumentExtension({ mime }: RecordOf<'documents'>): string {
  return mime === 'application/pdf' ? 'pdf' : 'jpg';
}

/** A document's content never changes, so the names of its local copies are fixed. */
export function getDocumentFile(document: RecordOf<'documents'>, variant: 'file' | 'thumbnail'): DogFile {
  return {
    dogId: document.dog_id,
    recordId: document.id,
    name: `${variant}.${getDocumentExtension(document)}`,
    apiPath: `${getCollectionPath(document.dog_id, 'documents')}/${document.id}/${variant}`,
  };
}

function listPrefetchedFiles(documents: readonly RecordOf<'documents'>[]): DogFile[] {
  return [...documents]
    .sort((first, second) => compareInstants(second.created_at, first.created_at))
    .slice(0, PREFETCHED_DOCUMENT_COUNT)
    .flatMap((document) => [
      ...(document.thumbnail_path ? [getDocumentFile(document, 'thumbnail')] : []),
      getDocumentFile(document, 'file'),
    ]);
}

export function createDogFiles({ api, clock, files, fileDirectory, signal, store }: EngineContext): DogFiles {
  const runningFetches = new Map<string, Promise<string>>();
  const retryTimesByApiPath = new Map<string, number>();

  function getRecordDirectory(dogId: string, recordId: string): string {
    return `${getDogDirectory(fileDirectory, dogId)}/${recordId}`;
  }

  function hasRecord({ dogId, recordId }: DogFile): boolean {
    const { dogs = [], documents = [] } = store.getState().serverDogs[dogId]?.records ?? {};
    return [...dogs, ...documents].some(({ id }) => id === recordId);
  }

  async function downloadIfMissing(file: DogFile, path: string): Promise<string> {
    if (await files.findUri(path)) {
      return path;
    }
    const { url, headers } = api.getDownloadSource(file.apiPath);
    await files.downloadFile(url, headers, path).catch(() => {
      throw new ApiError({ status: null, code: 'network_error' });
    });
    if (signal.aborted || !hasRecord(file)) {
      await files.removePath(path);
      throw new ApiError({ status: 404, code: 'not_found' });
    }
    return path;
  }

  function fetchFile(file: DogFile): Promise<string> {
    const path = `${getRecordDirectory(file.dogId, file.recordId)}/${file.name}`;
    const runningFetch =
      runningFetches.get(path) ?? downloadIfMissing(file, path).finally(() => runningFetches.delete(path));
    runningFetches.set(path, runningFetch);
    return runningFetch;
  }

  /** One at a time, which leaves bandwidth for the sync. */
  async function prefetchFiles(dogFiles: DogFile[]): Promise<void> {
    for (const file of dogFiles) {
      const isDue = clock.getTime() >= (retryTimesByApiPath.get(file.apiPath) ?? 0);
      if (isDue && !signal.aborted && hasRecord(file)) {
        await fetchFile(file).catch(() =>
          retryTimesByApiPath.set(file.apiPath, clock.getTime() + PREFETCH_RETRY_DELAY_MS),
        );
      }
    }
  }

  async function refreshFiles(previous: SyncState['serverDogs']): Promise<void> {
    const removedPaths: string[] = [];
    const photoFiles: DogFile[] = [];
    const documentFiles: DogFile[] = [];
    for (const [dogId, { records }] of Object.entries(store.getState().serverDogs)) {
      const previousRecords = previous[dogId]?.records ?? {};
      const documentsById = indexById(records.documents);
      const removedDocuments = (previousRecords.documents ?? []).filter(({ id }) => !documentsById.has(id));
      removedPaths.push(...removedDocuments.map(({ id }) => getRecordDirectory(dogId, id)));
      documentFiles.push(...listPrefetchedFiles((records.documents ?? []) as RecordOf<'documents'>[]));

      const [previousPhoto, photo] = [previousRecords, records].map(({ dogs = [] }) =>
        dogs[0] ? getPhotoFile(dogs[0] as Dog) : null,
      );
      if (previousPhoto && previousPhoto.name !== photo?.name) {
        removedPaths.push(`${getRecordDirectory(dogId, dogId)}/${previousPhoto.name}`);
      }
      if (photo) {
        photoFiles.push(photo);
      }
    }
    // The next pull repeats a failed download.
    await Promise.allSettled([
      ...removedPaths.map((path) => files.removePath(path)),
      ...photoFiles.map(fetchFile),
    ]);
    void prefetchFiles(documentFiles);
  }

  return { fetchFile, refreshFiles };
}
