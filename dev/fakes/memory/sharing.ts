import type { FileStore, Sharing, StoredFile } from '@/core/services';

import type { FakeDevice } from '../device';

export function createFakeSharing(device: FakeDevice, files: FileStore): Sharing {
  async function recordFile(kind: 'file' | 'preview', file: StoredFile): Promise<void> {
    const uri = await files.findUri(file.path);
    if (uri === null) {
      throw new Error(`No file exists at path=${file.path}`);
    }
    device.appendToLog('sharedItems', { kind, file, uri });
  }

  return {
    shareText: async (text) => device.appendToLog('sharedItems', { kind: 'text', text }),
    sharePdf: async (html, fileName) => device.appendToLog('sharedItems', { kind: 'pdf', html, fileName }),
    shareFile: (file) => recordFile('file', file),
    previewPdf: (file) => recordFile('preview', file),
  };
}
