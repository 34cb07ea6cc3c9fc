import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { MediaPicker } from '@/core/services';

import { encodePhoto } from './photo';

const PDF_MIME_TYPE = 'application/pdf';

export const mediaPicker: MediaPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    return asset ? encodePhoto(asset.uri) : null;
  },

  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    // Android's cloud storage providers may omit `size`.
    const sizeBytes = asset.size ?? new File(asset.uri).size;
    return { uri: asset.uri, name: asset.name, mimeType: PDF_MIME_TYPE, sizeBytes };
  },
};
