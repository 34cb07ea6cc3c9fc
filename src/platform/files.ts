import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '@/core/services';

const TEMPORARY_DIRECTORY_NAMES = [
  'Download',
  'Share',
  // The Expo modules write to these.
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
] as const;

export function getTemporaryDirectory(name: (typeof TEMPORARY_DIRECTORY_NAMES)[number]): Directory {
  return new Directory(Paths.cache, name);
}

export function removeDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

export function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const destination = getStoredFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  return destination;
}

export const files: FileStore = {
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async downloadFile(url, headers, path) {
    const directory = getTemporaryDirectory('Download');
    directory.create({ idempotent: true });
    // Android streams into the destination and leaves a partial file there when the connection drops.
    const temporaryFile = new File(directory, randomUUID());
    try {
      const download = await File.downloadFileAsync(url, temporaryFile, { headers });
      await download.move(prepareDestination(path), { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) {
        temporaryFile.delete();
      }
      throw error;
    }
  },

  async findUri(path) {
    const file = getStoredFile(path);
    return file.exists ? file.uri : null;
  },

  readBase64: (path) => getStoredFile(path).base64(),

  async removePath(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) {
      (isDirectory ? new Directory(Paths.document, path) : getStoredFile(path)).delete();
    }
  },

  async removeTemporaryFiles() {
    TEMPORARY_DIRECTORY_NAMES.map(getTemporaryDirectory).forEach(removeDirectory);
    await Image.clearDiskCache();
  },

  async appendFormFile(form, field, { path, name, mimeType }) {
    // React Native's FormData streams this object from disk; the DOM types do not describe it.
    form.append(field, { uri: getStoredFile(path).uri, name, type: mimeType } as unknown as Blob);
  },
};
