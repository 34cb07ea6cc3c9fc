import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/core/services';

import { hasErrorCode } from './error-code';
import { getStoredFile, getTemporaryDirectory, removeDirectory } from './files';

const A4_SIZE_PT = { width: 595, height: 842 };
// iOS only: Android takes its margins from the `@page` rule.
const MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|%#[\]^\s]+/g;

/** The share sheet shows the name of the file on disk, so `source` is shared as a copy named `fileName`. */
async function shareCopy(source: File, fileName: string, mimeType: string): Promise<void> {
  const directory = getTemporaryDirectory('Share');
  // On Android the receiving app reads the file after shareAsync has resolved, so the next share removes it.
  removeDirectory(directory);
  directory.create();
  const copy = new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, ' ').trim());
  await source.copy(copy);
  await shareAsync(copy.uri, { mimeType });
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: ({ path, name, mimeType }) => shareCopy(getStoredFile(path), name, mimeType),

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: MARGINS_PT });
    const pdf = new File(uri);
    try {
      await shareCopy(pdf, fileName, 'application/pdf');
    } finally {
      pdf.delete();
    }
  },

  async previewPdf({ path }) {
    try {
      await printAsync({ uri: getStoredFile(path).uri });
    } catch (error) {
      // iOS rejects when the preview is closed without printing.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
        throw error;
      }
    }
  },
};
