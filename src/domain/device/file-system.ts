export interface DirectoryEntry {
  /** The decoded file or directory name. */
  name: string;
  uri: string;
  isDirectory: boolean;
}

export interface FileReader {
  /** Returns the next `byteCount` bytes; fewer only at the end of the file. */
  readBytes(byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Files addressed by absolute, percent-encoded URIs. A directory URI ends in a slash.
 * Each method that creates a file also creates its parent directories and replaces an existing file.
 */
export interface FileSystem {
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;
  /** Returns null when the system does not report the free space. */
  getAvailableByteCount(): number | null;
  hasFile(uri: string): boolean;
  getFileSize(uri: string): number;
  /** Returns an empty list when the directory does not exist. */
  listDirectory(directoryUri: string): DirectoryEntry[];
  readBytes(uri: string): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  writeText(uri: string, text: string): Promise<void>;
  writeBase64(uri: string, base64: string): Promise<void>;
  openReader(uri: string): FileReader;
  openWriter(uri: string): FileWriter;
  /** `sourceUri` can also be a URI from a picker or a share, such as an Android content URI. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(directoryUri: string): Promise<void>;
}
