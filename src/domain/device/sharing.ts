export type SharedFileType = 'csv' | 'json' | 'pdf' | 'backup';

/** The system share sheet. It resolves the same way whether the user shares or cancels. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}

/** Content that another app shared into this one. A shared URL arrives as text. */
export type IncomingShare = { kind: 'text'; text: string } | { kind: 'images'; uris: string[] };

export interface ShareReceiver {
  /**
   * Calls `listener` once per share, starting with the one that launched the app.
   * Returns the function that unsubscribes.
   */
  onShareReceived(listener: (share: IncomingShare) => void): () => void;
}
