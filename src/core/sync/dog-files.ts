import { ApiError } from '@/core/api/api-error';

import type { EngineContext } from './engine-context';
import { indexById } from './merge-changes';
import { getDogDirectory } from './record-cache';
import type { Dog } from './records';
import type { SyncState } from './sync-store';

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
  /** Removes the files of records that changed or went since `previous`, and downloads each dog's photo. */
  refreshFiles: (previous: SyncState['serverDogs']) => Promise<void>;
}

export function getPhotoApiPath(dogId: string): string {
  return `/dogs/${dogId}/photo`;
}

export function getPhotoFile(dog: Dog): DogFile | null {
  const name = dog.photo_path?.split('/').at(-1);
  return name ? { dogId: dog.id, recordId: dog.id, name, apiPath: getPhotoApiPath(dog.id) } : null;
}

export function createDogFiles({ api, files, fileDirectory, signal, store }: EngineContext): DogFiles {
  const runningFetches = new Map<string, Promise<string>>();

  function getRecordDirectory(dogId: string, recordId: string): string {
    return `${getDogDirectory(fileDirectory, dogId)}/${recordId}`;
  }

  async function downloadIfMissing({ dogId, apiPath }: DogFile, path: string): Promise<string> {
    if (await files.findUri(path)) {
      return path;
    }
    const { url, headers } = api.getDownloadSource(apiPath);
    await files.downloadFile(url, headers, path).catch(() => {
      throw new ApiError({ status: null, code: 'network_error' });
    });
    if (signal.aborted || !store.getState().dogs[dogId]) {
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

  async function refreshFiles(previous: SyncState['serverDogs']): Promise<void> {
    const removedPaths: string[] = [];
    const photoFiles: DogFile[] = [];
    for (const [dogId, { records }] of Object.entries(store.getState().serverDogs)) {
      const previousRecords = previous[dogId]?.records ?? {};
      const documentsById = indexById(records.documents);
      const removedDocuments = (previousRecords.documents ?? []).filter(({ id }) => !documentsById.has(id));
      removedPaths.push(...removedDocuments.map(({ id }) => getRecordDirectory(dogId, id)));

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
  }

  return { fetchFile, refreshFiles };
}
