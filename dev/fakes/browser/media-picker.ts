import type { LocalFile, MediaPicker } from '@/core/services';

export function toLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size };
}

function pickFile(accept: string): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toLocalFile(file) : null);
    };
    input.click();
  });
}

export const browserMediaPicker: MediaPicker = {
  pickPhoto: () => pickFile('image/*'),
  pickPdf: () => pickFile('application/pdf'),
};
