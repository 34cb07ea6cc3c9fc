import type { FileStore } from '@/core/services';

export function isWithinPath(candidate: string, path: string): boolean {
  return candidate === path || candidate.startsWith(`${path.replace(/\/$/, '')}/`);
}

/** Tracks which paths exist. The content of a file is the URI or URL that it came from. */
export function createMemoryFileStore(): FileStore {
  const sourcesByPath = new Map<string, string>();

  function getSource(path: string): string {
    const source = sourcesByPath.get(path);
    if (source === undefined) {
      throw new Error(`No file exists at path=${path}`);
    }
    return source;
  }

  return {
    copyFile: async (sourceUri, path) => void sourcesByPath.set(path, sourceUri),
    downloadFile: async (url, _headers, path) => void sourcesByPath.set(path, url),
    findUri: async (path) => (sourcesByPath.has(path) ? `file:///documents/${path}` : null),
    readBase64: async (path) => btoa(getSource(path)),
    async removePath(path) {
      [...sourcesByPath.keys()]
        .filter((candidate) => isWithinPath(candidate, path))
        .forEach((candidate) => sourcesByPath.delete(candidate));
    },
    removeTemporaryFiles: async () => {},
    async appendFormFile(form, field, { path, name, mimeType }) {
      form.append(field, new Blob([getSource(path)], { type: mimeType }), name);
    },
  };
}
