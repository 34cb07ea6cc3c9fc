import { File, Paths } from 'expo-file-system';

import { files, getTemporaryDirectory } from './files';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

function createSource(content: string) {
  const source = new File(Paths.cache, 'source');
  source.write(content);
  return source.uri;
}

function interruptDownloads() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    (destination as File).write('partial');
    throw new Error('Connection reset');
  });
}

beforeEach(() => files.removePath('user'));
afterEach(() => jest.restoreAllMocks());

test('copyFile creates the directories of its path', async () => {
  await files.copyFile(createSource('photo'), 'user/dog/photo.jpg');

  expect(await files.readBase64('user/dog/photo.jpg')).toBe('cGhvdG8=');
});

test('copyFile replaces an existing file', async () => {
  await files.copyFile(createSource('old'), 'user/photo.jpg');
  await files.copyFile(createSource('new'), 'user/photo.jpg');

  expect(await files.readBase64('user/photo.jpg')).toBe('bmV3');
});

test('downloadFile stores the response at its path', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(new File(createSource('photo')));

  await files.downloadFile('https://rudel.example/photo', {}, 'user/photo.jpg');

  expect(await files.readBase64('user/photo.jpg')).toBe('cGhvdG8=');
});

test('an interrupted download leaves no file at its path', async () => {
  interruptDownloads();

  await expect(files.downloadFile('https://rudel.example/photo', {}, 'user/photo.jpg')).rejects.toThrow();

  expect(await files.findUri('user/photo.jpg')).toBeNull();
});

test('an interrupted download leaves no partial file in the cache', async () => {
  await files.removeTemporaryFiles();
  interruptDownloads();

  await expect(files.downloadFile('https://rudel.example/photo', {}, 'user/photo.jpg')).rejects.toThrow();

  expect(getTemporaryDirectory('Download').list()).toEqual([]);
});

test.each(['user/dog/photo.jpg', 'user/dog'])('removePath removes %s', async (path) => {
  await files.copyFile(createSource('photo'), 'user/dog/photo.jpg');

  await files.removePath(path);

  expect(await files.findUri('user/dog/photo.jpg')).toBeNull();
});

test('removePath accepts a missing path', async () => {
  await expect(files.removePath('user/missing')).resolves.toBeUndefined();
});

test('removeTemporaryFiles removes a picked file', async () => {
  const picked = new File(Paths.cache, 'DocumentPicker', 'lab.pdf');
  picked.create({ intermediates: true });

  await files.removeTemporaryFiles();

  expect(picked.exists).toBe(false);
});

test('appendFormFile appends the part that React Native uploads from disk', async () => {
  const append = jest.fn();

  await files.appendFormFile({ append } as never, 'file', {
    path: 'a.pdf',
    name: 'Lab.pdf',
    mimeType: 'application/pdf',
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: new File(Paths.document, 'a.pdf').uri,
    name: 'Lab.pdf',
    type: 'application/pdf',
  });
});
