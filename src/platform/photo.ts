import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from '@/core/services';

const MAX_SIDE_PX = 2560;
const JPEG_QUALITY = 0.85;

/** Re-encodes the image at `uri`, which applies its EXIF orientation, drops its GPS tags and converts HEIC. */
export async function encodePhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_SIDE_PX) {
      const fullSizeImage = image;
      image = await context
        .resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX })
        .renderAsync();
      fullSizeImage.release();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return {
      uri: result.uri,
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: new File(result.uri).size,
    };
  } finally {
    image.release();
    context.release();
  }
}
