/** Private, persistent storage. A `path` is relative, because iOS moves the root on each update. */
export interface FileStore {
  /** Returns a URI for `readBytes`, images and viewers, or `null` if `path` has no file. */
  findUri(path: string): Promise<string | null>;
  /** Reads a stored, picked or shared file. */
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Reads up to `length` bytes from `offset`. Returns fewer at the end of the file. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates or replaces the file atomically, with any missing parent directories. */
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns the names of the files directly in `directory`, or none if it does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** Does nothing if `path` has no file. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if `directory` does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Deletes the cached copies of picked, received and exported files. */
  deleteTemporaryFiles(): Promise<void>;
}

/** A temporary copy of a file that the user picked, or shared from another app. */
export interface ExternalFile {
  uri: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The content in order. An async iterable keeps a large file out of memory. */
  chunks: Iterable<Uint8Array<ArrayBuffer>> | AsyncIterable<Uint8Array<ArrayBuffer>>;
}

export interface ShareReceiverProps {
  onShare(file: ExternalFile): void;
  /** The system announced a share whose file could not be read. */
  onError(): void;
}
