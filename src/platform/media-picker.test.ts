import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { mediaPicker } from './media-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('./photo', () => ({ encodePhoto: async (uri: string) => ({ uri: `${uri}.jpg` }) }));

test('a picked photo is re-encoded', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///IMG_1.HEIC' }] } as never);

  expect(await mediaPicker.pickPhoto()).toEqual({ uri: 'file:///IMG_1.HEIC.jpg' });
});

test('a cancelled photo picker gives null', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaPicker.pickPhoto()).toBeNull();
});

test('a cancelled document picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaPicker.pickPdf()).toBeNull();
});

test('the size of a PDF is read from disk when its provider reports none', async () => {
  const pdf = new File(Paths.cache, 'picked.pdf');
  pdf.write('%PDF-1.7');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: pdf.uri, name: 'Lab.pdf' }] } as never);

  expect(await mediaPicker.pickPdf()).toEqual({
    uri: pdf.uri,
    name: 'Lab.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 8,
  });
});
