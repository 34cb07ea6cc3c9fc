import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const STORED_PDF = { path: 'lab', name: 'Lab.pdf', mimeType: 'application/pdf' };

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

beforeEach(() => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });
});

test('a PDF is printed on A4', async () => {
  await sharing.sharePdf('<p>Bruno</p>', 'Bruno.pdf');

  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]).toMatchObject({ width: 595, height: 842 });
});

test.each([
  ['Bruno.pdf', 'Bruno.pdf'],
  ['AC/DC? 100%.pdf', 'AC DC 100 .pdf'],
])('a PDF named %s is shared as %s', async (fileName, expected) => {
  await sharing.sharePdf('<p>Bruno</p>', fileName);

  expect(getSharedFile().name).toBe(expected);
});

test('a stored file can be shared twice', async () => {
  new File(Paths.document, 'lab').write('results');

  await sharing.shareFile(STORED_PDF);
  await sharing.shareFile(STORED_PDF);

  expect(await getSharedFile().text()).toBe('results');
});

test('closing the preview without printing is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(sharing.previewPdf(STORED_PDF)).resolves.toBeUndefined();
});

test('an unreadable PDF fails the preview', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_INVALID_URL' });

  await expect(sharing.previewPdf(STORED_PDF)).rejects.toEqual({ code: 'ERR_INVALID_URL' });
});
