import type { FileStore } from '@/core/services';

import type { FakeApi } from '../fake-api';

/** A download bypasses the axios adapter, so this serves it from the uploads that `api` holds. */
export function serveDownloads(api: FakeApi, files: FileStore): FileStore {
  return {
    ...files,
    async downloadFile(url, _headers, path) {
      const file = api.files.get(url.replace(`${api.transport.serverUrl}/api/v1`, ''));
      if (!file) {
        throw new Error(`The API fake has no file at url=${url}`);
      }
      await files.copyFile(URL.createObjectURL(file), path);
    },
  };
}
