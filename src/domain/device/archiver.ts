export interface ArchiveOptions {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
}

/** Zip archives. A method rejects on an invalid archive, a failed write or an aborted signal. */
export interface Archiver {
  /** Stores the contents of `directoryUri`, uncompressed, under paths relative to it. */
  createZip(directoryUri: string, zipUri: string, options: ArchiveOptions): Promise<void>;
  /** Never writes outside `directoryUri`. */
  extractZip(zipUri: string, directoryUri: string, options: ArchiveOptions): Promise<void>;
  /** Reads the archive's directory without extracting anything. */
  listEntries(zipUri: string): Promise<ArchiveEntry[]>;
}
