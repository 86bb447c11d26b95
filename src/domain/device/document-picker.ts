export interface PickedDocument {
  /** Readable only through FileSystem.copyFile. */
  uri: string;
  name: string;
  /** Null when the provider does not report it. */
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /**
   * Asks for a directory and copies the file into it without replacing another file.
   * Rejects when the copy fails, and leaves no partial copy behind.
   */
  saveToPickedDirectory(fileUri: string): Promise<'saved' | 'cancelled'>;
}
