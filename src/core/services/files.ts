export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/**
 * Files that survive a restart. A `path` is relative to the document directory, whose absolute location
 * changes with iOS app updates, so persist paths and never URIs.
 */
export interface FileStore {
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** Leaves no file at `path` when the download fails. */
  downloadFile: (url: string, headers: Record<string, string>, path: string) => Promise<void>;
  /** Returns null when there is no file at `path`. */
  findUri: (path: string) => Promise<string | null>;
  readBase64: (path: string) => Promise<string>;
  /** Removes a file or a directory with its contents; a missing `path` is not an error. */
  removePath: (path: string) => Promise<void>;
  /** Removes the copies that the camera, the pickers, downloads and sharing leave in the cache directory. */
  removeTemporaryFiles: () => Promise<void>;
  appendFormFile: (form: FormData, field: string, file: StoredFile) => Promise<void>;
}

export interface StoredFile {
  path: string;
  name: string;
  mimeType: string;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: StoredFile) => Promise<void>;
  /** Prints `html` to an A4 PDF named `fileName` and opens the share sheet. */
  sharePdf: (html: string, fileName: string) => Promise<void>;
  /** Shows a stored PDF in the system's print preview, which both platforms have. */
  previewPdf: (file: StoredFile) => Promise<void>;
}
