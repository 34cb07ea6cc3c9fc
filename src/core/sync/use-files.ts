import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/core/services';

import { getPhotoApiPath, getPhotoFile, type DogFile } from './dog-files';
import { getTargetId } from './effects';
import type { Dog } from './records';
import { useSyncClient, useSyncState } from './sync-context';
import type { SyncState } from './sync-store';
import { isApplied, type Write } from './write';

export interface LocalCopy {
  /** The path in the `FileStore`. */
  path: string;
  uri: string;
}

export interface DogFileResult {
  /** Null while loading, after an error, and when there is no file. */
  copy: LocalCopy | null;
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

/** The phone's copy of `file`: that of its pending upload, the cached one, or a new download. */
export function useDogFile(file: DogFile | null): DogFileResult {
  const uploadPath = useSyncState((state) =>
    file ? findUpload(state, file.recordId)?.file?.path : undefined,
  );
  return useLocalCopy(file?.recordId, file, uploadPath);
}

/** Upload a new photo to `getPhotoApiPath(dog.id)`; it shows at once. */
export function useDogPhoto(dog: Dog): LocalCopy | null {
  const lastWrite = useSyncState((state) =>
    state.writes.filter((write) => isApplied(write) && write.path === getPhotoApiPath(dog.id)).at(-1),
  );
  return useLocalCopy(dog.id, lastWrite ? null : getPhotoFile(dog), lastWrite?.file?.path).copy;
}

/** From 0 to 1 while the upload that has an effect on the record is queued, otherwise null. */
export function useUploadProgress(recordId: string): number | null {
  return useSyncState((state) => {
    const upload = findUpload(state, recordId);
    return upload?.status === 'queued' ? (state.uploadProgress[upload.id] ?? 0) : null;
  });
}

function findUpload(state: SyncState, recordId: string): Write | undefined {
  return state.writes.find(
    (write) =>
      write.file && isApplied(write) && write.effects.some((effect) => getTargetId(effect) === recordId),
  );
}

function useLocalCopy(
  recordId: string | undefined,
  file: DogFile | null,
  uploadPath: string | undefined,
): DogFileResult {
  const client = useSyncClient();
  const { files } = useServices();
  const hasSource = Boolean(uploadPath ?? file);
  const query = useQuery({
    queryKey: ['dog-file', recordId, uploadPath ?? file?.name],
    queryFn: async (): Promise<LocalCopy | null> => {
      const path = uploadPath ?? (file && (await client.getEngine().fetchFile(file)));
      const uri = path && (await files.findUri(path));
      return path && uri ? { path, uri } : null;
    },
    enabled: hasSource,
    staleTime: Infinity,
    // An upload stays on screen until its processed version is downloaded.
    placeholderData: (previousCopy, previousQuery) =>
      previousQuery?.queryKey[1] === recordId ? previousCopy : undefined,
  });
  return {
    copy: hasSource ? (query.data ?? null) : null,
    isLoading: query.isLoading,
    error: query.error,
    retry: () => void query.refetch(),
  };
}
