export interface ArchiveOptions {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Zip archives. A method rejects on an invalid archive, a failed write or an aborted signal. */
export interface Archiver {
  /** Stores the contents of `directoryUri`, uncompressed, under paths relative to it. */
  createZip(directoryUri: string, zipUri: string, options: ArchiveOptions): Promise<void>;
  /** Never writes outside `directoryUri`. */
  extractZip(zipUri: string, directoryUri: string, options: ArchiveOptions): Promise<void>;
  /** Returns the uncompressed size that the archive declares for each entry, without extracting any. */
  listEntrySizes(zipUri: string): Promise<number[]>;
  getUncompressedSize(zipUri: string): Promise<number>;
}
