export interface IncomingFile {
  /** In bytes, or 0 when unknown. Check it before `readBytes`. */
  size: number;
  /** Rejects when the file cannot be read. */
  readBytes(): Promise<Uint8Array>;
}

/** Files that the user opens with the app from the system file browser or from another app. */
export interface IncomingFiles {
  /** Reports each file once, starting with those opened before the call, such as the one that launched the app. */
  subscribe(listener: (file: IncomingFile) => void): () => void;
}
