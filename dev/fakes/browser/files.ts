import type { FileStore } from '@/core/services';

import { isWithinPath } from '../memory/files';

const STORE_NAME = 'files';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('fake-device');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`The download failed with status=${response.status}`);
  }
  return response.blob();
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*;base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in IndexedDB, so that they survive a reload. */
export function createBrowserFileStore(): FileStore {
  const database = openDatabase();
  const urisByPath = new Map<string, string>();

  async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest): Promise<Result> {
    const transaction = (await database).transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  function findBlob(path: string): Promise<Blob | undefined> {
    return runRequest((store) => store.get(path));
  }

  async function getBlob(path: string): Promise<Blob> {
    const blob = await findBlob(path);
    if (!blob) {
      throw new Error(`No file exists at path=${path}`);
    }
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await runRequest((store) => store.put(blob, path));
    urisByPath.delete(path);
  }

  return {
    copyFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    downloadFile: async (url, headers, path) => writeBlob(path, await fetchBlob(url, headers)),
    readBase64: async (path) => encodeBase64(await getBlob(path)),

    async findUri(path) {
      const blob = await findBlob(path);
      if (!blob) {
        return null;
      }
      const uri = urisByPath.get(path) ?? URL.createObjectURL(blob);
      urisByPath.set(path, uri);
      return uri;
    },

    async removePath(path) {
      const storedPaths = await runRequest<string[]>((store) => store.getAllKeys());
      for (const storedPath of storedPaths.filter((candidate) => isWithinPath(candidate, path))) {
        await runRequest((store) => store.delete(storedPath));
      }
    },

    // Picked files are blobs in memory.
    removeTemporaryFiles: async () => {},

    async appendFormFile(form, field, { path, name, mimeType }) {
      form.append(field, new File([await getBlob(path)], name, { type: mimeType }));
    },
  };
}
