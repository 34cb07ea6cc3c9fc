import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { encodePhoto } from './photo';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const output = new File(Paths.cache, 'output.jpg');

function mockImage(width: number, height: number) {
  output.write('jpeg');
  const image = { width, height, release: jest.fn(), saveAsync: async () => ({ uri: output.uri }) };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

test.each([
  [4032, 3024, [[{ width: 2560 }]]],
  [3024, 4032, [[{ height: 2560 }]]],
  [800, 600, []],
])('a %d×%d image is resized with %j', async (width, height, expected) => {
  const context = mockImage(width, height);

  await encodePhoto('file:///IMG_1.HEIC');

  expect(context.resize.mock.calls).toEqual(expected);
});

test('returns the encoded JPEG with its size', async () => {
  mockImage(800, 600);

  expect(await encodePhoto('file:///IMG_1.HEIC')).toEqual({
    uri: output.uri,
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 4,
  });
});
